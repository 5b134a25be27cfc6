import { Circle, Ellipse, Path } from 'react-native-svg';

import type { Stance } from '../../../domain/dailyReset/resetMoves';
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
import { Chair } from './Chair';
import { Limb } from './Limb';
import { MotionGuides } from './MotionGuides';
import type { MoveAnimation } from './moveAnimation';
import { RIG } from './posture';
import { SeatedLegs } from './SeatedLegs';
import { SEATED_DROP } from './seatedPosture';

const PELVIS: GridPoint = [RIG.centerX, RIG.hipY];
const NECK: GridPoint = [RIG.centerX, RIG.neckY];
const CORE_Y = 202;

function GroundGlow({ appearance }: PartProps) {
  const { Layer } = useRenderer();
  return (
    <Layer bounds={[80, 280, 240, 308]}>
      <GradientFill paint={createAuraPaint(appearance)}>
        <Ellipse cx={RIG.centerX} cy={294} rx={80} ry={14} />
      </GradientFill>
    </Layer>
  );
}

function Torso({ appearance }: PartProps) {
  const { Joint, Layer } = useRenderer();
  return (
    <>
      <Joint name="torso" pivot={PELVIS}>
        <Layer bounds={[122, 145, 198, 240]}>
          <GradientFill paint={createBodyPaint(appearance)}>
            <Path d={OUTLINES.torso} transform="translate(-16 -106) scale(1.1 1.36)" />
          </GradientFill>
        </Layer>
      </Joint>
      <Joint name="core" pivot={[RIG.centerX, CORE_Y]}>
        <Layer bounds={[135, 177, 185, 227]}>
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
    <Group transform={{ y: -98, scaleX: 0.76, scaleY: 0.7 }} pivot={[160, 262]}>
      <Egg appearance={appearance} />
    </Group>
  ) : (
    <Group transform={{ y: -38, ...scaleUniformly(0.8) }} pivot={[160, 200]}>
      <Head appearance={appearance} />
    </Group>
  );
}

export interface ResetFigureProps extends PartProps {
  animation: MoveAnimation;
  stance: Stance;
}

/** The wings and the tail are reduced, so that the arms stand out from them. */
function ScaledAppendages({ appearance, animation }: Omit<ResetFigureProps, 'stance'>) {
  const { Group } = useRenderer();
  const scale = appearance.wings?.pairCount === 2 ? 0.64 : 0.78;
  const frontView = { y: -28, ...scaleUniformly(scale) };
  const sideView = { ...frontView, x: -10, scaleX: -scale };
  return (
    <Group transform={animation.isSideView ? sideView : frontView} pivot={PELVIS}>
      <Appendages appearance={appearance} />
    </Group>
  );
}

/**
 * The long-limbed rig, from back to front. The near arms are drawn after the head, so that it never
 * hides them. Seen from the front, the seated legs are between the torso and the hands.
 */
export function ResetFigure({ appearance, animation, stance }: ResetFigureProps) {
  const { Group, Joint } = useRenderer();
  const { guides, isSideView } = animation;
  const isSeated = stance === 'seated';
  const hasSeatedLegs = isSeated && !isSideView;
  const bodyOffset = { y: isSeated ? SEATED_DROP : 0 };
  const rightArm = <Limb appearance={appearance} side="right" kind="Arm" isFar={isSideView} />;
  return (
    <>
      <Aura appearance={appearance} />
      <GroundGlow appearance={appearance} />
      <MotionGuides guides={guides} shape="ring" />
      {isSeated && <Chair isSideView={isSideView} />}
      <Group transform={bodyOffset}>
        <Joint name="upperBody" pivot={PELVIS}>
          <ScaledAppendages appearance={appearance} animation={animation} />
          {isSideView && rightArm}
        </Joint>
        {!hasSeatedLegs && (
          <>
            <Limb appearance={appearance} side="right" kind="Leg" isFar={isSideView} />
            <Limb appearance={appearance} side="left" kind="Leg" />
          </>
        )}
        <Joint name="upperBody" pivot={PELVIS}>
          <Torso appearance={appearance} />
        </Joint>
        {hasSeatedLegs && <SeatedLegs appearance={appearance} />}
        <Joint name="upperBody" pivot={PELVIS}>
          <Joint name="head" pivot={NECK}>
            <ScaledHead appearance={appearance} />
          </Joint>
          {!isSideView && rightArm}
          <Limb appearance={appearance} side="left" kind="Arm" />
        </Joint>
        <MotionGuides guides={guides} shape="arrow" />
      </Group>
    </>
  );
}
