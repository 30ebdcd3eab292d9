import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showError } from '@/api/errorMessage';
import type { QuizDetail } from '@/api/generated/api.schemas';
import { saveQuizAnswer } from '@/api/generated/quizzes';
import { sendCheckedRequest } from '@/api/useAction';
import { quizKeys } from './quizKeys';

/** Saves each tap in order, and shows the latest one while it is being saved. */
export function useQuizAnswer(quiz: QuizDetail) {
  const queryClient = useQueryClient();
  const queryKey = quizKeys.detail(quiz.id);
  const mutation = useMutation({
    scope: { id: `quizAnswer:${quiz.id}` },
    mutationFn: (choice: number) =>
      sendCheckedRequest(() => saveQuizAnswer(quiz.id, { choice, revision: quiz.revision })),
    async onSuccess(_result, myChoice) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<QuizDetail>(
        queryKey,
        (current) => current && { ...current, myChoice },
      );
    },
    onError: (error) => showError(error),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: quizKeys.all }),
  });
  return {
    choice: mutation.isPending ? mutation.variables : quiz.myChoice,
    isSaving: mutation.isPending,
    saveChoice: (choice: number) => mutation.mutate(choice),
  };
}
