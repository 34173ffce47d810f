// What she would like to hear, or not hear, in the car.
import { MUSIC_CHOICES, type Music } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { CapsuleChoice } from '../../components/Capsule';
import { Panel } from '../../components/Panel';

interface Props {
  title: string;
  value: Music | null;
  onChange: (music: Music | null) => void;
}

export function MusicChoice({ title, value, onChange }: Props) {
  const { t } = useTranslation();
  const options = [null, ...MUSIC_CHOICES].map((music) => ({
    value: music,
    label: t(`profile.music.${music ?? 'any'}`),
  }));
  return (
    <Panel title={title}>
      <CapsuleChoice
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Panel>
  );
}
