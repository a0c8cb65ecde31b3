import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanSearchBox } from '@/components/scanning/ScanSearchBox';
import { Chips } from '@/components/ui/Chips';
import { useDebounced } from '@/hooks/useDebounced';
import { useCategoriesQuery } from '@/services/api/categories';

interface ProductFilters {
  filters: { q: string; categoryId: string };
  /** The search box and the category chips. */
  toolbar: ReactElement;
  listProps: { filtered: boolean; onClearFilters: () => void };
}

/** Narrows a list of products. An outlet names the supplier, and searches its saved catalogue at every letter. */
export function useProductFilters(supplierId?: string, leads = false): ProductFilters {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState('');
  const settled = useDebounced(supplierId ? '' : search.trim());
  const q = supplierId ? search.trim() : settled;
  const { currentData: categories = [] } = useCategoriesQuery({ supplierId });
  const categoryId = categories.some(({ id }) => id === chosenId) ? chosenId : '';
  const options = [
    { value: '', label: t('common.all') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function findBarcode(barcode: string): void {
    setSearch(barcode);
    setChosenId('');
  }

  return {
    filters: { q, categoryId },
    toolbar: (
      <>
        <ScanSearchBox
          leads={leads}
          onScanned={findBarcode}
          value={search}
          onChangeText={setSearch}
          placeholder={t('products.search')}
        />
        {categories.length > 0 && (
          <Chips label={t('products.fields.category')} options={options} value={categoryId} onChange={setChosenId} />
        )}
      </>
    ),
    listProps: {
      filtered: q !== '' || categoryId !== '',
      onClearFilters: () => {
        setSearch('');
        setChosenId('');
      },
    },
  };
}
