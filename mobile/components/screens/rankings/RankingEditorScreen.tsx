import {
  MAX_RANKING_ENTRIES,
  type Ranking,
  rankingInputSchema,
  type RankingKey,
  toLocalDate,
} from '@tandian/contracts';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantEntriesEditor } from '@/components/merchant/MerchantEntriesEditor';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { StarsField } from '@/components/ui/form/StarsField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCity } from '@/hooks/cities/useCities';
import { useEditedRanking, useSaveRanking } from '@/hooks/rankings/useRankings';
import { getServerTime } from '@/http/serverClock';
import { type RankingRouteParams, useRankingKey } from './useRankingKey';

function RankingEditor({ rankingKey, ranking }: { rankingKey: RankingKey; ranking: Ranking | null }) {
  const { t } = useTranslation();
  const today = toLocalDate(getServerTime(), useCity().timeZone);
  const saveRanking = useSaveRanking();
  const form = useSchemaForm(rankingInputSchema, ranking ?? { title: '', criteria: '', rankedOn: today, entries: [] });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  return (
    <FormScreen
      title={t(`rankings.kinds.${rankingKey.kind}`)}
      form={form}
      onSubmit={(body) => saveRanking.mutateAsync({ params: rankingKey, body })}
    >
      <TextField control={control} name="title" label={t('guides.editor.title')} />
      <TextField
        control={control}
        name="criteria"
        label={t('rankings.editor.criteria')}
        hint={t('rankings.editor.criteriaHint')}
        multiline
      />
      <DateTimeField control={control} name="rankedOn" label={t('rankings.editor.rankedOn')} mode="date" />
      <MerchantEntriesEditor
        title={t('rankings.editor.entries')}
        addLabel={t(`rankings.editor.addEntry.${rankingKey.kind}`)}
        cityId={rankingKey.cityId}
        entries={fields}
        initialEntries={ranking?.entries}
        maxCount={MAX_RANKING_ENTRIES}
        error={errors.entries}
        renderFields={(index) => (
          <>
            <View className="flex-row gap-3">
              <View className="flex-1">
                <TextField
                  control={control}
                  name={`entries.${index}.personLabel`}
                  label={t('rankings.editor.personLabel')}
                />
              </View>
              <View className="w-32">
                <NumberField
                  control={control}
                  name={`entries.${index}.score`}
                  label={t('rankings.editor.score')}
                  keyboardType="decimal-pad"
                />
              </View>
            </View>
            <TextField control={control} name={`entries.${index}.specialty`} label={t('rankings.editor.specialty')} />
            <StarsField control={control} name={`entries.${index}.stars`} label={t('rankings.editor.stars')} />
          </>
        )}
        onAdd={(merchantId) => append({ merchantId, personLabel: '', specialty: '', score: 90, stars: 5 })}
        onRemove={remove}
      />
    </FormScreen>
  );
}

/** Creates or replaces a city's ranking of one kind. */
export function RankingEditorScreen(params: RankingRouteParams) {
  const rankingKey = useRankingKey(params);
  const query = useEditedRanking(rankingKey);
  return query.data ? (
    <RankingEditor rankingKey={rankingKey} ranking={query.data.ranking} />
  ) : (
    <PendingScreen query={query} />
  );
}
