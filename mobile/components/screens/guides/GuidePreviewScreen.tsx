import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useDeleteGuide, useGuide, useUpdateGuide } from '@/hooks/guides/useGuides';
import { navigateBack } from '@/utils/navigateBack';
import { GuideArticle } from './GuideArticle';

/** Shows an admin the guide as readers see it. */
export function GuidePreviewScreen({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const query = useGuide(guideId);
  const updateGuide = useUpdateGuide();
  const deleteGuide = useDeleteGuide();
  const guide = query.data;
  const title = t('guides.editor.preview');
  if (!guide) {
    return <PendingScreen title={title} query={query} />;
  }

  const { isPublished } = guide;
  const isIncomplete = !isPublished && guide.entries.length === 0;
  const params = { guideId };
  const footer = (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => router.push(`/admin/guides/${guideId}/edit`)}
      />
      <Button
        className="flex-1"
        label={t(isPublished ? 'guides.editor.unpublish' : 'guides.editor.publish')}
        isDisabled={isIncomplete}
        isLoading={updateGuide.isPending || query.isFetching}
        needsNetwork
        onPress={() => updateGuide.mutate({ params, body: { ...guide, isPublished: !isPublished } })}
      />
    </View>
  );
  return (
    <Screen title={title} query={query} footer={footer}>
      {isPublished ? (
        <Notice tone="success" message={t('guides.editor.publishedNotice')} />
      ) : (
        <Notice
          tone="warning"
          message={t(isIncomplete ? 'guides.editor.incompleteNotice' : 'guides.editor.draftNotice')}
        />
      )}
      <GuideArticle guide={guide} />
      <ConfirmButton
        label={t('guides.editor.delete')}
        isLoading={deleteGuide.isPending}
        needsNetwork
        confirmation={{
          title: t('guides.editor.deleteTitle'),
          message: t('guides.editor.deleteMessage'),
          confirmLabel: t('common.delete'),
        }}
        onPress={() => deleteGuide.mutate({ params }, { onSuccess: navigateBack })}
      />
    </Screen>
  );
}
