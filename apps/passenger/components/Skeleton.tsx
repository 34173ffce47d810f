// Grey shapes in place of content that is on its way.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  count?: number;
  /** The height of each block. Without it they are shaped as list rows. */
  height?: number;
}

export function Skeleton({ count = 3, height }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-2"
    >
      {Array.from({ length: count }, (_, index) =>
        height ? (
          <View
            key={index}
            style={{ height }}
            className="rounded-choice bg-line/60"
          />
        ) : (
          <View key={index} className="flex-row items-center gap-3 py-1">
            <View className="h-10 w-10 rounded-full bg-line/60" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded bg-line/60" />
              <View className="h-3 w-2/5 rounded bg-line/60" />
            </View>
          </View>
        )
      )}
    </View>
  );
}
