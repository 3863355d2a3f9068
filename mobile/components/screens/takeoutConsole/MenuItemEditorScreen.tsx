import { type Menu, type MenuItem, type MenuItemInput, menuItemInputSchema } from '@tandian/contracts';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PhotoField } from '@/components/media/PhotoField';
import { listMenuSections } from '@/components/takeout/MenuList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedMenu, useMenuMutations } from '@/hooks/takeout/useMenus';
import { VariantFields } from './VariantFields';

function SectionField({ control, sections }: { control: Control<MenuItemInput>; sections: string[] }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'section' });
  const [inputKey, setInputKey] = useState(0);

  function selectSection(section: string) {
    field.onChange(section);
    setInputKey(inputKey + 1);
  }

  return (
    <>
      <TextField
        key={inputKey}
        control={control}
        name="section"
        label={t('takeoutConsole.section')}
        placeholder={t('takeoutConsole.sectionPlaceholder')}
      />
      {sections.length > 0 && (
        <ChipGroup
          options={sections.map((value) => ({ value, label: value }))}
          value={field.value}
          onChange={selectSection}
        />
      )}
    </>
  );
}

function MenuItemForm({ menu, item }: { menu: Menu; item?: MenuItem }) {
  const { t } = useTranslation();
  const merchantId = menu.merchant.id;
  const { createItem, updateItem, deleteItem } = useMenuMutations();
  const form = useSchemaForm(
    menuItemInputSchema,
    item ?? { name: '', section: '', description: '', mediaId: null, variants: [{ name: '' }], isSoldOut: false },
  );
  const { control } = form;

  function saveItem(body: MenuItemInput) {
    return item
      ? updateItem.mutateAsync({ params: { merchantId, itemId: item.id }, body })
      : createItem.mutateAsync({ params: { merchantId }, body });
  }

  return (
    <FormScreen
      title={t(item ? 'takeoutConsole.editItem' : 'takeoutConsole.createItem')}
      form={form}
      onSubmit={saveItem}
    >
      <TextField control={control} name="name" label={t('takeoutConsole.name')} />
      <SectionField control={control} sections={listMenuSections(menu)} />
      <VariantFields control={control} />
      <TextField control={control} name="description" label={t('takeoutConsole.description')} />
      <PhotoField control={control} name="mediaId" label={t('media.optionalPhoto')} />
      <SwitchField control={control} name="isSoldOut" label={t('takeout.soldOut')} />
      {item && (
        <DeleteButton
          form={form}
          name={item.name}
          message={t('takeoutConsole.deleteMessage')}
          isLoading={deleteItem.isPending}
          onDelete={(options) => deleteItem.mutate({ params: { merchantId, itemId: item.id } }, options)}
        />
      )}
    </FormScreen>
  );
}

/** Creates an item, or edits the one with `itemId`. */
export function MenuItemEditorScreen({ itemId }: { itemId?: string }) {
  const query = useEditedMenu(useConsoleMerchant().id);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const item = query.data.items.find(({ id }) => id === itemId);
  return itemId && !item ? <NotFoundScreen /> : <MenuItemForm menu={query.data} item={item} />;
}
