import { Circle, Ellipse, Path } from 'react-native-svg';

import type { PartProps } from '../drawing/appearance';
import { Appendages } from '../drawing/Appendages';
import { Aura } from '../drawing/Aura';
import { Egg } from '../drawing/Egg';
import { GradientFill } from '../drawing/GradientFill';
import { Head } from '../drawing/Head';
import { OUTLINES } from '../drawing/outlines';
import { CORE_PAINT, createAuraPaint, createBodyPaint } from '../drawing/paints';
import { scaleUniformly, type GridPoint } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import { Limb } from './Limb';
import { MotionGuides } from './MotionGuides';
import type { MotionGuide } from './moveAnimation';
import { RIG } from './posture';

const PELVIS: GridPoint = [RIG.centerX, RIG.hipY];
const NECK: GridPoint = [RIG.centerX, RIG.neckY];
const CORE_Y = 194;

/** Separates an arm from the torso, head and wings, which have the arm's own colors. */
const ARM_OUTLINE_COLOR = '#EE8A2E';

function Torso({ appearance }: PartProps) {
  const { Group, Joint, Layer } = useRenderer();
  return (
    <>
      <Joint name="torso" pivot={PELVIS}>
        <Group transform={{ y: -21, scaleX: 0.98, scaleY: 1.42 }} pivot={[160, 253]}>
          <Layer bounds={[125, 184, 195, 255]}>
            <GradientFill paint={createBodyPaint(appearance)}>
              <Path d={OUTLINES.torso} />
            </GradientFill>
          </Layer>
        </Group>
      </Joint>
      <Joint name="core" pivot={[RIG.centerX, CORE_Y]}>
        <Layer bounds={[135, 169, 185, 219]}>
          <GradientFill paint={CORE_PAINT}>
            <Circle cx={RIG.centerX} cy={CORE_Y} r={appearance.coreRadius} />
          </GradientFill>
        </Layer>
      </Joint>
    </>
  );
}

/** The head is smaller than in the idle drawing, so that a raised arm clears it. */
function ScaledHead({ appearance }: PartProps) {
  const { Group } = useRenderer();
  return appearance.stage === 'egg' ? (
    <Group transform={{ y: -110, ...scaleUniformly(0.6) }} pivot={[160, 262]}>
      <Egg appearance={appearance} />
    </Group>
  ) : (
    <Group transform={{ y: -49, ...scaleUniformly(0.72) }} pivot={[160, 200]}>
      <Head appearance={appearance} />
    </Group>
  );
}

interface ResetFigureProps extends PartProps {
  guides: readonly MotionGuide[];
}

/** The long-limbed rig. The arms are drawn last, so that nothing hides them. */
export function ResetFigure({ appearance, guides }: ResetFigureProps) {
  const { Group, Joint, Layer } = useRenderer();
  const [, limbColor] = appearance.bodyTones ?? appearance.skinTones;
  const appendageTransform = appearance.wings
    ? { y: -36, opacity: 0.6, ...scaleUniformly(0.66) }
    : { y: -16, ...scaleUniformly(0.8) };
  return (
    <>
      <Aura appearance={appearance} />
      <Layer bounds={[80, 280, 240, 308]}>
        <GradientFill paint={createAuraPaint(appearance)}>
          <Ellipse cx={RIG.centerX} cy={294} rx={80} ry={14} />
        </GradientFill>
      </Layer>
      <Joint name="upperBody" pivot={PELVIS}>
        <Group transform={appendageTransform} pivot={PELVIS}>
          <Appendages appearance={appearance} />
        </Group>
      </Joint>
      <Limb name="rightLeg" length={RIG.legLength} width={21} color={limbColor} />
      <Limb name="leftLeg" length={RIG.legLength} width={21} color={limbColor} />
      <Joint name="upperBody" pivot={PELVIS}>
        <Torso appearance={appearance} />
        <Joint name="head" pivot={NECK}>
          <ScaledHead appearance={appearance} />
        </Joint>
        <Limb name="rightArm" length={RIG.armLength} width={18} color={ARM_OUTLINE_COLOR} />
        <Limb name="rightArm" length={RIG.armLength} width={15} color={limbColor} />
        <Limb name="leftArm" length={RIG.armLength} width={18} color={ARM_OUTLINE_COLOR} />
        <Limb name="leftArm" length={RIG.armLength} width={15} color={limbColor} />
      </Joint>
      <MotionGuides guides={guides} />
    </>
  );
}
