import { FeatureList } from '../../components/FeatureList';
import { useTranslator } from '../../hooks/useTranslator';

const FEATURE_ICONS = {
  lock: { name: 'lock-closed', color: 'violet' },
  earn: { name: 'barbell', color: 'coral' },
  onDevice: { name: 'shield-checkmark', color: 'green' },
  selection: { name: 'apps', color: 'coral' },
  privacy: { name: 'eye-off', color: 'green' },
  relock: { name: 'timer', color: 'blue' },
  handOff: { name: 'lock-open', color: 'violet' },
  endingNotice: { name: 'timer', color: 'green' },
  reminder: { name: 'sunny', color: 'amber' },
} as const;

interface OnboardingFeaturesProps {
  names: (keyof typeof FEATURE_ICONS)[];
}

export function OnboardingFeatures({ names }: OnboardingFeaturesProps) {
  const { getText } = useTranslator();
  const features = names.map((name) => ({
    icon: FEATURE_ICONS[name],
    title: getText(`onboarding.features.${name}.title`),
    detail: getText(`onboarding.features.${name}.detail`),
  }));
  return <FeatureList features={features} />;
}
