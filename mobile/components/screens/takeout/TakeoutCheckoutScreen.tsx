import { type Menu, type PricedCart, type TakeoutSelection, takeoutSelectionSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkout } from '@/components/checkout/Checkout';
import { AmountLine } from '@/components/order/PriceBreakdown';
import { AddressPicker } from '@/components/takeout/AddressPicker';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/form/TextField';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useAddresses, useDeliveryAddress } from '@/hooks/takeout/useAddresses';
import { useDeliveryOptions, useMenu, usePricedCart } from '@/hooks/takeout/useMenus';
import { setCartLines } from '@/stores/cartStore';
import { joinDetails } from '@/utils/joinDetails';
import { navigateBack } from '@/utils/navigateBack';
import { TakeoutNotices } from './TakeoutNotices';

const noteSchema = takeoutSelectionSchema.pick({ note: true });

function CartSummary({ cart, menu: { merchant } }: { cart: PricedCart; menu: Menu }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const { currency } = merchant;
  return (
    <Card>
      <Text variant="item">{getMerchantName(merchant)}</Text>
      {cart.lines.map((line, index) => (
        <AmountLine
          key={index}
          label={`${line.title} × ${line.quantity}`}
          amount={line.unitPrice * line.quantity}
          currency={currency}
        />
      ))}
      {cart.itemSaving > 0 && (
        <AmountLine label={t('takeout.secondHalfPrice')} amount={-cart.itemSaving} currency={currency} tone="accent" />
      )}
      {cart.deliverySaving > 0 && <FreeDeliveryBadge saving={cart.deliverySaving} currency={currency} />}
    </Card>
  );
}

function FreeDeliveryBadge({ saving, currency }: { saving: number; currency: string }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatPrice(saving, currency);
  return (
    <Badge
      tone="accent"
      className="self-start"
      label={joinDetails(t('takeout.freeDelivery'), t('takeout.saving', { amount }))}
    />
  );
}

function TakeoutCheckout({ menu }: { menu: Menu }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id: merchantId, timeZone } = menu.merchant;
  const cart = usePricedCart(menu);
  const address = useDeliveryAddress();
  const { canDeliverNow, times } = useDeliveryOptions(menu);
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const form = useSchemaForm(noteSchema, { note: '' });

  if (cart.lines.length === 0) {
    return (
      <Screen title={t('checkout.title')}>
        <EmptyState
          icon={ShoppingBag}
          title={t('takeout.emptyCart')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (!address) {
    return (
      <Screen title={t('checkout.title')}>
        <EmptyState
          icon={MapPin}
          title={t('addresses.emptyTitle')}
          message={t('addresses.emptyMessage')}
          action={{ label: t('addresses.add'), onPress: () => router.push('/addresses/new') }}
        />
      </Screen>
    );
  }

  const timeOptions: Option<string | null>[] = [
    ...(canDeliverNow ? [{ value: null, label: t('takeout.now', { leadMinutes: menu.terms.leadMinutes }) }] : []),
    ...times.map((time) => ({ value: time, label: formatDateTime(time, timeZone) })),
  ];
  const selection: TakeoutSelection = {
    type: 'takeout',
    merchantId,
    lines: cart.lines,
    addressId: address.id,
    deliveryAt: chosenTime ?? timeOptions[0]?.value ?? null,
    note: '',
  };
  return (
    <Checkout
      selection={selection}
      footnote={t('takeout.refundNote')}
      completeSelection={(submitSelection) =>
        void form.handleSubmit(({ note }) => submitSelection({ ...selection, note }))()
      }
      onOrderCreated={() => setCartLines(merchantId, [])}
    >
      <TakeoutNotices menu={menu} />
      <RowGroup>
        <AddressPicker />
        <OptionRow
          icon={Clock}
          title={t('takeout.deliveryTime')}
          options={timeOptions}
          value={selection.deliveryAt}
          onChange={setChosenTime}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="note"
        label={t('takeout.note')}
        placeholder={t('takeout.notePlaceholder')}
      />
      <CartSummary cart={cart} menu={menu} />
    </Checkout>
  );
}

export function TakeoutCheckoutScreen({ merchantId }: { merchantId: string }) {
  const menuQuery = useMenu(merchantId);
  const addressesQuery = useAddresses();
  if (!addressesQuery.data) {
    return <PendingScreen query={addressesQuery} />;
  }
  return menuQuery.data ? <TakeoutCheckout menu={menuQuery.data} /> : <PendingScreen query={menuQuery} />;
}
