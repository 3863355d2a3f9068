import { MAX_CART_QUANTITY, type Menu, type MenuItem, sumAmounts } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useFormatters } from '@/hooks/app/useFormatters';
import { setCartLine, useCartLines } from '@/stores/cartStore';
import { joinDetails } from '@/utils/joinDetails';

interface CartControlProps {
  menu: Menu;
  item: MenuItem;
}

function QuantityControl({ menu, item, variantName }: CartControlProps & { variantName: string }) {
  const { t } = useTranslation();
  const merchantId = menu.merchant.id;
  const cartLine = useCartLines(merchantId).find((line) => line.itemId === item.id && line.variantName === variantName);
  const name = joinDetails(item.name, variantName);
  const setQuantity = (quantity: number) => setCartLine(merchantId, { itemId: item.id, variantName, quantity });
  return cartLine ? (
    <Stepper label={name} value={cartLine.quantity} min={0} max={MAX_CART_QUANTITY} onChange={setQuantity} />
  ) : (
    <IconButton icon={Plus} variant="primary" label={t('takeout.add', { name })} onPress={() => setQuantity(1)} />
  );
}

function VariantPicker({ menu, item }: CartControlProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const lines = useCartLines(menu.merchant.id).filter((line) => line.itemId === item.id);
  const quantity = sumAmounts(lines.map((line) => line.quantity));
  return (
    <>
      <Button
        size="small"
        label={joinDetails(t('takeout.chooseVariant'), quantity > 0 && String(quantity))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={item.name} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {item.variants.map(({ name, price }) => (
              <Row
                key={name}
                title={name}
                subtitle={formatPrice(price, menu.merchant.currency)}
                trailing={<QuantityControl menu={menu} item={item} variantName={name} />}
              />
            ))}
          </RowGroup>
          <Button label={t('takeout.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Adds an item to the cart, or changes its quantity. */
export function CartControl({ menu, item }: CartControlProps) {
  const { t } = useTranslation();
  const [variant, ...otherVariants] = item.variants;
  if (!variant || item.isSoldOut) {
    return <Badge label={t('takeout.soldOut')} />;
  }
  return otherVariants.length > 0 ? (
    <VariantPicker menu={menu} item={item} />
  ) : (
    <QuantityControl menu={menu} item={item} variantName={variant.name} />
  );
}
