import type { LucideIcon } from 'lucide-react-native';
import Angry from 'lucide-react-native/icons/angry';
import Baby from 'lucide-react-native/icons/baby';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportCategory } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { SelectionMark } from '@/components/ui/OptionRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

const CATEGORIES: { category: ReportCategory; icon: LucideIcon }[] = [
  { category: 'harassment', icon: Angry },
  { category: 'sexual', icon: EyeOff },
  { category: 'violence', icon: TriangleAlert },
  { category: 'child_safety', icon: Baby },
  { category: 'scam', icon: Link },
  { category: 'impersonation', icon: VenetianMask },
  { category: 'other', icon: MessageCircle },
];

interface CategoryListProps {
  value: ReportCategory | undefined;
  onChange: (category: ReportCategory) => void;
}

export function CategoryList({ value, onChange }: CategoryListProps) {
  const { t } = useTranslation('reports');

  function selectCategory(category: ReportCategory) {
    playHaptic('selection');
    onChange(category);
  }

  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.list}>
      {CATEGORIES.map(({ category, icon: Icon }, index) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectCategory(category)}
            style={[styles.row, index > 0 && styles.dividedRow]}
          >
            <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textTertiary} />
            <AppText variant={isSelected ? 'bodyStrong' : 'body'} isFlexible>
              {t(`categories.${category}`)}
            </AppText>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -8 },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
});
