import { useTranslation } from 'react-i18next';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/OptionRow';
import { VStack } from '@/components/ui/Stack';

interface OptionListProps {
  quiz: Pick<Quiz, 'question' | 'options'>;
  choice: number | null;
  isDisabled?: boolean;
  onSelect: (choice: number) => void;
}

export function OptionList({ quiz, choice, isDisabled, onSelect }: OptionListProps) {
  const { t } = useTranslation('quizzes');
  return (
    <VStack role="radiogroup" aria-label={quiz.question} gap={8}>
      {quiz.options.map((option, index) => (
        <OptionRow
          key={option}
          label={option}
          isSelected={index === choice}
          isDisabled={isDisabled}
          onPress={() => onSelect(index)}
          trailing={
            index === choice && (
              <AppText variant="label" color="accent">
                {t('answer.yours')}
              </AppText>
            )
          }
        />
      ))}
    </VStack>
  );
}
