import {
  addMinutes,
  type CampaignInput,
  campaignInputSchema,
  type Deal,
  type ManagedCampaign,
  MIN_SPEND_FACTOR,
  MINUTES_PER_DAY,
  PAYMENT_CURRENCY,
} from '@tandian/contracts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { InstantField } from '@/components/ui/form/InstantField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { StepperField } from '@/components/ui/form/StepperField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCreateCampaign, useEditedCampaign, useUpdateCampaign } from '@/hooks/campaigns/useCampaigns';
import { useCity } from '@/hooks/cities/useCities';
import { getServerTime } from '@/http/serverClock';
import { EventDealsPicker } from './EventDealsPicker';

const DEFAULT_DAY_COUNT = 7;

function buildDefaultValues(): Partial<CampaignInput> {
  const now = getServerTime();
  const endsAt = addMinutes(now, DEFAULT_DAY_COUNT * MINUTES_PER_DAY).toISOString();
  return {
    kind: 'debate',
    topic: '',
    sideA: '',
    sideB: '',
    dealIds: [],
    rules: '',
    startsAt: now.toISOString(),
    endsAt,
    poolBudget: undefined,
    minAmount: 100,
    maxAmount: 1000,
    minSpend: 5000,
    validityDays: DEFAULT_DAY_COUNT,
  };
}

/** Creates a campaign, or edits `campaign`. */
export function CampaignEditorScreen({ campaign }: { campaign?: ManagedCampaign & { deals: Deal[] } }) {
  const { t } = useTranslation();
  const { timeZone } = useCity();
  const createCampaign = useCreateCampaign();
  const updateCampaign = useUpdateCampaign();
  const [deals, setDeals] = useState(campaign?.deals ?? []);
  const form = useSchemaForm(campaignInputSchema, campaign ?? buildDefaultValues());
  const { control } = form;
  const isDebate = useWatch({ control, name: 'kind' }) === 'debate';
  const hasVotes = campaign !== undefined && campaign.votesA + campaign.votesB > 0;
  const kindOptions = campaignInputSchema.shape.kind.options.map((value) => ({
    value,
    label: t(`campaigns.kinds.${value}`),
  }));

  function changeDeals(newDeals: Deal[]) {
    setDeals(newDeals);
    form.setValue(
      'dealIds',
      newDeals.map((deal) => deal.id),
      { shouldDirty: true },
    );
  }

  function saveCampaign(input: CampaignInput) {
    const body = isDebate ? { ...input, dealIds: [] } : input;
    return campaign
      ? updateCampaign.mutateAsync({ params: { campaignId: campaign.id }, body })
      : createCampaign.mutateAsync({ body });
  }

  return (
    <FormScreen
      title={t(campaign ? 'campaigns.editor.edit' : 'campaigns.editor.create')}
      form={form}
      onSubmit={saveCampaign}
    >
      {hasVotes && <Notice message={t('errors.campaign_locked')} />}
      {!campaign && <ChoiceField control={control} name="kind" label={t('deals.editor.kind')} options={kindOptions} />}
      <TextField control={control} name="topic" label={t('campaigns.editor.topic')} readOnly={hasVotes} />
      {isDebate ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField control={control} name="sideA" label={t('campaigns.editor.sideA')} readOnly={hasVotes} />
          </View>
          <View className="flex-1">
            <TextField control={control} name="sideB" label={t('campaigns.editor.sideB')} readOnly={hasVotes} />
          </View>
        </View>
      ) : (
        <EventDealsPicker deals={deals} onChange={changeDeals} />
      )}
      <Card>
        <InstantField control={control} name="startsAt" label={t('campaigns.editor.startsAt')} timeZone={timeZone} />
        <InstantField control={control} name="endsAt" label={t('campaigns.editor.endsAt')} timeZone={timeZone} />
      </Card>
      <Section title={t('wallet.tabs.redPackets')}>
        <MoneyField
          control={control}
          name="poolBudget"
          label={t('campaigns.editor.poolBudget')}
          currency={PAYMENT_CURRENCY}
        />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <MoneyField
              control={control}
              name="minAmount"
              label={t('campaigns.editor.minAmount')}
              currency={PAYMENT_CURRENCY}
            />
          </View>
          <View className="flex-1">
            <MoneyField
              control={control}
              name="maxAmount"
              label={t('campaigns.editor.maxAmount')}
              currency={PAYMENT_CURRENCY}
            />
          </View>
        </View>
        <MoneyField
          control={control}
          name="minSpend"
          label={t('campaigns.editor.minSpend')}
          hint={t('campaigns.editor.minSpendHint', { factor: MIN_SPEND_FACTOR })}
          currency={PAYMENT_CURRENCY}
        />
        <StepperField
          control={control}
          name="validityDays"
          label={t('campaigns.editor.validityDays')}
          min={1}
          max={365}
        />
      </Section>
      <TextField control={control} name="rules" label={t('campaigns.rules')} multiline />
    </FormScreen>
  );
}

export function EditCampaignScreen({ campaignId }: { campaignId: string }) {
  const query = useEditedCampaign(campaignId);
  return query.data ? <CampaignEditorScreen campaign={query.data} /> : <PendingScreen query={query} />;
}
