import {
  addDays,
  type Statement,
  STATEMENT_AMOUNT_NAMES,
  STATEMENT_DAY_COUNT,
  type StatementAmounts,
  toLocalDate,
} from '@tandian/contracts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountLine } from '@/components/order/PriceBreakdown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useExportStatement, useStatement } from '@/hooks/console/useStatement';
import { getServerTime } from '@/http/serverClock';
import { SalesChart } from './SalesChart';

/** The two lines above the divider sum to the three below it. */
function Reconciliation({ amounts, currency }: { amounts: StatementAmounts; currency: string }) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormatters();
  const renderLine = (name: Exclude<keyof StatementAmounts, 'platformFunded'>) => (
    <AmountLine label={t(`statement.amounts.${name}`)} amount={amounts[name]} currency={currency} />
  );
  return (
    <Card>
      {renderLine('payments')}
      {renderLine('packetsUsed')}
      <Divider />
      {renderLine('salesEarned')}
      {renderLine('unfulfilledChange')}
      {renderLine('refunds')}
      <Text variant="caption">
        {t('statement.explanation', { platformFunded: formatExactPrice(amounts.platformFunded, currency) })}
      </Text>
    </Card>
  );
}

function StatementBody({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const { formatDate, formatExactPrice } = useFormatters();
  const [openDay, setOpenDay] = useState<Statement['days'][number]>();
  const { currency, totals } = statement;
  const activeDays = statement.days.filter((day) => STATEMENT_AMOUNT_NAMES.some((name) => day[name] !== 0)).reverse();
  return (
    <>
      <Card>
        <View>
          <Text variant="caption">{t('statement.amountOwed')}</Text>
          <Text variant="title">{formatExactPrice(totals.salesEarned, currency)}</Text>
        </View>
        <SalesChart statement={statement} />
      </Card>
      <Reconciliation amounts={totals} currency={currency} />
      {activeDays.length > 0 && (
        <Section title={t('statement.byDay')}>
          <RowGroup>
            {activeDays.map((day) => (
              <Row
                key={day.date}
                title={formatDate(day.date)}
                value={formatExactPrice(day.salesEarned, currency)}
                onPress={() => setOpenDay(day)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openDay && (
        <Sheet title={formatDate(openDay.date)} onClose={() => setOpenDay(undefined)}>
          <Reconciliation amounts={openDay} currency={currency} />
        </Sheet>
      )}
    </>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id: merchantId, timeZone } = useConsoleMerchant();
  const today = toLocalDate(getServerTime(), timeZone);
  const [endDate, setEndDate] = useState(today);
  const query = useStatement(merchantId, endDate);
  const exportStatement = useExportStatement();
  const footer = (
    <Button
      variant="secondary"
      icon={Download}
      label={t('statement.export')}
      isLoading={exportStatement.isPending}
      needsNetwork
      onPress={() => exportStatement.mutate({ params: { merchantId }, query: { endDate } })}
    />
  );
  return (
    <Screen title={t('merchantConsole.tools.statement')} query={query} footer={footer}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('statement.earlier')}
          onPress={() => setEndDate(addDays(endDate, -STATEMENT_DAY_COUNT))}
        />
        <Text weight="medium" className="flex-1 text-center">
          {formatDate(addDays(endDate, 1 - STATEMENT_DAY_COUNT))} – {formatDate(endDate)}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('statement.later')}
          isDisabled={endDate >= today}
          onPress={() => setEndDate(addDays(endDate, STATEMENT_DAY_COUNT))}
        />
      </View>
      <QueryView query={query}>{(statement) => <StatementBody statement={statement} />}</QueryView>
    </Screen>
  );
}
