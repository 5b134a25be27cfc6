import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** A decorative icon, hidden from VoiceOver. */
export function Icon(props: IconProps) {
  return <Ionicons aria-hidden {...props} />;
}
