import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { useTranslation } from 'react-i18next';
import { Field } from '@/api/generated/api.schemas';
import type { Choice } from './ui/Chip';

const FIELD_ICONS = {
  music: Music,
  sports: Volleyball,
  acting: Clapperboard,
  cooking: ChefHat,
  other: Sparkles,
};

/** Music, sports and the other fields, as choices for a `ChipGroup`. */
export function useFieldOptions(): Choice<Field>[] {
  const { t } = useTranslation();
  return Object.values(Field).map((field) => ({
    value: field,
    label: t(`fields.${field}`),
    icon: FIELD_ICONS[field],
  }));
}
