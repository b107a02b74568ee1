import { FullPlayer } from '@/components/playback/FullPlayer';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function PlayerScreen() {
  return (
    <ThemeScope name="dark">
      <FullPlayer />
    </ThemeScope>
  );
}
