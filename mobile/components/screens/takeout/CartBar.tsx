import { MAX_CART_QUANTITY, type Menu, type PricedCart, sumAmounts } from '@tandian/contracts';
import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { setCartLine, setCartLines } from '@/stores/cartStore';
import { joinDetails } from '@/utils/joinDetails';

interface CartProps {
  menu: Menu;
  cart: PricedCart;
}

function CartSheet({ menu: { merchant }, cart, onClose }: CartProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Sheet title={t('takeout.cart')} onClose={onClose}>
      <RowGroup>
        {cart.lines.map((line) => (
          <Row
            key={line.itemId + line.variantName}
            title={line.title}
            subtitle={formatPrice(line.unitPrice, merchant.currency)}
            trailing={
              <Stepper
                label={line.title}
                value={line.quantity}
                min={0}
                max={MAX_CART_QUANTITY}
                onChange={(quantity) => setCartLine(merchant.id, { ...line, quantity })}
              />
            }
          />
        ))}
      </RowGroup>
      <Button variant="danger" label={t('takeout.clearCart')} onPress={() => setCartLines(merchant.id, [])} />
    </Sheet>
  );
}

export function CartBar({ menu, cart }: CartProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { id: merchantId, currency } = menu.merchant;
  const { minSubtotal, freeDeliveryMinSubtotal } = menu.terms;
  const saving = cart.itemSaving + cart.deliverySaving;
  const shortfall = minSubtotal - cart.subtotal;
  const promotionText = joinDetails(
    saving > 0 && t('takeout.saving', { amount: formatPrice(saving, currency) }),
    cart.deliveryFee > 0 &&
      freeDeliveryMinSubtotal !== null &&
      t('takeout.untilFreeDelivery', { amount: formatPrice(freeDeliveryMinSubtotal - cart.subtotal, currency) }),
  );
  return (
    <>
      {promotionText ? (
        <Text variant="caption" weight="medium" tone="accent" className="text-center">
          {promotionText}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          accessibilityHint={t('takeout.cart')}
          onPress={() => setIsOpen(true)}
          className="flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <View className="h-12 w-12 items-center justify-center rounded-full bg-surface-muted">
            <Icon icon={ShoppingBag} />
          </View>
          <View className="flex-1">
            <Text variant="section">{formatPrice(cart.subtotal, currency)}</Text>
            <Text variant="caption">
              {t('takeout.itemCount', { count: sumAmounts(cart.lines.map((line) => line.quantity)) })}
            </Text>
          </View>
        </Pressable>
        <Button
          label={
            shortfall > 0
              ? t('takeout.untilMinimum', { amount: formatPrice(shortfall, currency) })
              : t('takeout.checkOut')
          }
          isDisabled={shortfall > 0}
          needsNetwork
          onPress={() => router.push(`/merchants/${merchantId}/takeout/checkout`)}
        />
      </View>
      {isOpen && <CartSheet menu={menu} cart={cart} onClose={() => setIsOpen(false)} />}
    </>
  );
}
