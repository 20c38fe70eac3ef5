import {useTranslation} from 'react-i18next';

import {Select} from '@components/form';

interface CatalogueItem {
  id: string;
  name: string;
}

interface CatalogueSelectProps {
  label: string;
  items: CatalogueItem[];
  selected: CatalogueItem | undefined;
  /** After a submit, a missing selection is an error. */
  isSubmitted: boolean;
  onChange(id: string): void;
}

/** Picks an operator or a circle. */
export function CatalogueSelect({
  items,
  selected,
  isSubmitted,
  ...props
}: CatalogueSelectProps) {
  const {t} = useTranslation();
  return (
    <Select
      {...props}
      options={items.map(({id, name}) => ({value: id, label: name}))}
      value={selected?.id ?? null}
      error={isSubmitted && !selected ? t('invalid.not_in_list') : undefined}
    />
  );
}
