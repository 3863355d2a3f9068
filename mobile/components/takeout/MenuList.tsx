import type { Menu, MenuItem } from '@tandian/contracts';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Photo } from '@/components/ui/Photo';
import { Price } from '@/components/ui/Price';
import { CachedDataNotice, type QueryState } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';

export function listMenuSections({ items }: Menu): string[] {
  return [...new Set(items.map((item) => item.section))];
}

interface MenuListProps {
  menu: Menu;
  query: QueryState<Menu>;
  header?: ReactNode;
  emptyMessage: string;
  /** The controls beside an item's price. */
  renderControls: (item: MenuItem) => ReactNode;
}

function MenuItemCard({ item, currency, children }: { item: MenuItem; currency: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card className="mt-2.5 flex-row p-2.5">
      <Photo
        mediaId={item.mediaId}
        fallbackIcon={Utensils}
        className={item.isSoldOut ? 'h-[88px] w-[88px] opacity-40' : 'h-[88px] w-[88px]'}
      />
      <View className="flex-1 justify-between">
        <View>
          <Text variant="item">{item.name}</Text>
          {item.description ? <Text variant="caption">{item.description}</Text> : null}
        </View>
        <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-1">
          <View className="grow flex-row items-baseline gap-1">
            <Price
              amount={Math.min(...item.variants.map((variant) => variant.price))}
              currency={currency}
              variant="item"
            />
            {item.variants.length > 1 && <Text variant="caption">{t('takeout.andUp')}</Text>}
          </View>
          {children}
        </View>
      </View>
    </Card>
  );
}

/** A menu by section, under chips that narrow it to one. */
export function MenuList({ menu, query, header, emptyMessage, renderControls }: MenuListProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(query.refetch);
  const [chosenTitle, setChosenTitle] = useState<string>();
  const titles = listMenuSections(menu);
  const selectedTitle = titles.find((title) => title === chosenTitle);
  const sections = (selectedTitle ? [selectedTitle] : titles).map((title) => ({
    key: title,
    data: menu.items.filter((item) => item.section === title),
  }));
  const options = [
    { value: undefined, label: t('takeout.allSections') },
    ...titles.map((title) => ({ value: title, label: title })),
  ];
  return (
    <>
      {titles.length > 1 && (
        <View className="px-4 pb-1">
          <HorizontalScroll>
            <ChipGroup options={options} value={selectedTitle} onChange={setChosenTitle} />
          </HorizontalScroll>
        </View>
      )}
      <SectionList
        key={selectedTitle}
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, { gap: 0 }]}
        tabIndex={0}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View className="gap-3">
            <CachedDataNotice query={query} />
            {header}
          </View>
        }
        ListEmptyComponent={<EmptyState icon={Utensils} title={t('takeout.emptyMenu')} message={emptyMessage} />}
        renderSectionHeader={({ section }) => <Heading className="pt-4">{section.key}</Heading>}
        renderItem={({ item }) => (
          <MenuItemCard item={item} currency={menu.merchant.currency}>
            {renderControls(item)}
          </MenuItemCard>
        )}
      />
    </>
  );
}
