import { replyInputSchema, type Review } from '@tandian/contracts';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/app/useDraftForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useSaveReviewReply } from '@/hooks/reviews/useReviews';
import { ReviewListScreen } from './ReviewListScreen';

const draftSchema = z.object({ text: z.string() });

function ReplySheet({ review, onClose }: { review: Review; onClose: () => void }) {
  const { t } = useTranslation();
  const saveReply = useSaveReviewReply();
  const { form, deleteDraft } = useDraftForm(
    replyInputSchema,
    { text: review.reply?.text ?? '' },
    { key: `reply/${review.id}`, schema: draftSchema },
  );
  const params = { merchantId: useConsoleMerchant().id, reviewId: review.id };

  function handleSuccess() {
    deleteDraft();
    onClose();
  }

  const submitReply = form.handleSubmit((body) => saveReply.mutate({ params, body }, { onSuccess: handleSuccess }));
  return (
    <Sheet title={t('reviews.reply.title')} onClose={onClose}>
      <Text tone="foreground-muted" numberOfLines={3}>
        {review.text}
      </Text>
      <TextField
        control={form.control}
        name="text"
        label={t('reviews.reply.text')}
        hint={t('reviews.reply.hint')}
        multiline
      />
      <Button
        label={t('reviews.reply.submit')}
        isLoading={saveReply.isPending}
        needsNetwork
        onPress={() => void submitReply()}
      />
    </Sheet>
  );
}

function ReplyButton({ review }: { review: Review }) {
  const { t } = useTranslation();
  const [isReplying, setIsReplying] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="muted"
        icon={Reply}
        label={t(review.reply ? 'reviews.reply.edit' : 'reviews.reply.create')}
        onPress={() => setIsReplying(true)}
      />
      {isReplying && <ReplySheet review={review} onClose={() => setIsReplying(false)} />}
    </>
  );
}

export function ConsoleReviewsScreen() {
  const { id } = useConsoleMerchant();
  return (
    <ReviewListScreen
      merchantId={id}
      initialSort="newest"
      renderAction={(review) => !review.reply?.removalReason && <ReplyButton review={review} />}
    />
  );
}
