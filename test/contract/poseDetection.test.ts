import moduleConfig from '../../modules/pose-detection/expo-module.config.json';
import { JOINT_NAMES } from '../../src/domain/workout/pose';
import poseFrame from '../fixtures/poseFrame.json';
import { findAll, getPropertyNames, readSource } from './sourceFiles';

const swiftModule = readSource('modules/pose-detection/ios/PoseDetectionModule.swift');
const typeScriptModule = readSource('modules/pose-detection/src/index.ts');

describe('names shared with the pose detection module', () => {
  it('links the Swift class', () => {
    expect(swiftModule).toContain(`class ${moduleConfig.apple.modules}: Module`);
  });

  it('requires the module by its Swift name', () => {
    const [moduleName] = findAll(swiftModule, /\bName\("(\w+)"\)/g);

    expect(typeScriptModule).toContain(`requireNativeModule('${moduleName}')`);
  });

  it('loads the plugin by its registered name', () => {
    const swiftPlugin = readSource('modules/pose-detection/ios/PoseDetectionPlugin.swift');

    expect(findAll(typeScriptModule, /PLUGIN_NAME = '(\w+)'/g)).toEqual(
      findAll(swiftPlugin, /addFrameProcessorPlugin\(\s*"(\w+)"/g),
    );
  });

  it("reads each joint from Vision's joint of the same name", () => {
    const swiftJoints = readSource('modules/pose-detection/ios/VisionJoints.swift');

    expect(findAll(swiftJoints, /case \.(\w+): return \.\1$/gm)).toEqual(JOINT_NAMES);
  });
});

describe('the frame that PoseFrameTests.swift reads', () => {
  it('has every joint', () => {
    expect(Object.keys(poseFrame.joints)).toEqual(JOINT_NAMES);
  });

  it.each([
    ['PoseFrame', poseFrame],
    ['PoseJoint', poseFrame.joints.nose],
  ])('has the properties of %s', (interfaceName, value) => {
    const types = readSource('src/domain/workout/pose.ts');

    expect(Object.keys(value)).toEqual(getPropertyNames(types, interfaceName));
  });
});
