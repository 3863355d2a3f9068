import type { BookingOptions } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { joinDetails } from '@/utils/joinDetails';

interface ResourcePickerProps {
  options: BookingOptions;
  value: string | null;
  onChange: (resourceId: string | null) => void;
}

/** At a hospital, a department and then one of its doctors. Elsewhere, any resource or none. */
export function ResourcePicker({ options: { resources, isHospital }, value, onChange }: ResourcePickerProps) {
  const { t } = useTranslation();
  const departments = [...new Set(resources.map((resource) => resource.department))];
  const selectedDepartment = resources.find((resource) => resource.id === value)?.department;
  const visibleResources = resources.filter((resource) => !isHospital || resource.department === selectedDepartment);
  return (
    <>
      {isHospital && (
        <FieldFrame label={t('bookings.department')}>
          <ChipGroup
            options={departments.map((department) => ({
              value: department,
              label: department || t('bookings.generalDepartment'),
            }))}
            value={selectedDepartment}
            onChange={(department) =>
              onChange(resources.find((resource) => resource.department === department)?.id ?? null)
            }
          />
        </FieldFrame>
      )}
      <FieldFrame label={t(isHospital ? 'bookings.doctor' : 'bookings.resource')}>
        <RowGroup>
          {!isHospital && (
            <RadioRow title={t('bookings.noPreference')} isSelected={value === null} onPress={() => onChange(null)} />
          )}
          {visibleResources.map(({ id, name, title, department }) => (
            <RadioRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinDetails(!isHospital && department, title)}
              isSelected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </>
  );
}
