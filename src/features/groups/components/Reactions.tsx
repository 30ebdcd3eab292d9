import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupReaction, type GroupMessage } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, tones } from '@/constants/theme';
import { formatCompactNumber } from '@/lib/format';

const REACTION_STYLES = {
  heart: { Icon: Heart, color: colors.danger, fill: colors.danger },
  fire: { Icon: Flame, color: colors.warning, fill: colors.warning },
  laugh: { Icon: Laugh, color: colors.success, fill: colors.transparent },
  star: { Icon: Sparkles, color: colors.textPrimary, fill: colors.textPrimary },
  party: { Icon: PartyPopper, color: colors.accent, fill: colors.transparent },
} satisfies Record<GroupReaction, unknown>;

interface ReactionsProps {
  message: GroupMessage;
  onToggle: (reaction: GroupReaction) => void;
}

function ReactionIcon({ reaction, size }: { reaction: GroupReaction; size: number }) {
  const { Icon, ...paint } = REACTION_STYLES[reaction];
  return <Icon size={size} {...paint} />;
}

/** The counts below a message. */
export function ReactionCounts({ message, onToggle }: ReactionsProps) {
  const { t } = useTranslation('fanGroups');
  if (message.reactionCounts.length === 0) return null;
  return (
    <HStack gap={6} wraps>
      {message.reactionCounts.map(({ reaction, count }) => {
        const isSelected = message.ownReactions.includes(reaction);
        return (
          <Touchable
            key={reaction}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${t(`reactions.${reaction}`)}: ${count}`}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onToggle(reaction)}
            style={[styles.reaction, styles.count, isSelected && styles.selected]}
          >
            <ReactionIcon reaction={reaction} size={14} />
            <AppText variant="numberSmall" color="textSecondary">
              {formatCompactNumber(count)}
            </AppText>
          </Touchable>
        );
      })}
    </HStack>
  );
}

export function ReactionPicker({ message, onToggle }: ReactionsProps) {
  const { t } = useTranslation('fanGroups');
  return (
    <HStack>
      {Object.values(GroupReaction).map((reaction) => {
        const isSelected = message.ownReactions.includes(reaction);
        return (
          <Touchable
            key={reaction}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`reactions.${reaction}`)}
            onPress={() => onToggle(reaction)}
            style={[styles.reaction, styles.option, isSelected && styles.selected]}
          >
            <ReactionIcon reaction={reaction} size={24} />
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  reaction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.chip,
  },
  count: { minHeight: 28, gap: 6, paddingHorizontal: 10 },
  option: { flex: 1, height: sizes.control },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
