import { useState } from 'react';
import { listCategoryTotals } from '../../../domain/spendTotals.js';
import { DEFAULT_SPEND_CATEGORIES, getCategoryDetails } from '../../config/spend.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import IconBox from '../common/IconBox.js';
import TextButton from '../common/TextButton.js';
import { useFormField } from '../forms/FieldFrame.js';
import SelectField from '../forms/SelectField.js';
import TextField from '../forms/TextField.js';

const ICON_SIZE = 28;
const NEW_CATEGORY_OPTION = {
  value: null,
  label: 'New category…',
  leading: <IconBox icon="add" tone="neutral" size={ICON_SIZE} />,
};

function buildCategoryOption(category) {
  return {
    value: category,
    label: category,
    leading: <IconBox {...getCategoryDetails(category)} size={ICON_SIZE} />,
  };
}

/** Offers the project's own categories, then the default ones, or a text field for a new one. */
export default function CategoryField() {
  const summary = useLiveQuery(buildSummaryQuery(useCurrentProject().id)).data;
  const { value, setValue } = useFormField('category');
  const [isNewCategory, setIsNewCategory] = useState(false);

  function handleSelect(category) {
    setIsNewCategory(category === NEW_CATEGORY_OPTION.value);
    setValue(category ?? '');
  }

  if (isNewCategory) {
    return (
      <TextField
        name="category"
        label="Category"
        labelAction={<TextButton label="Show list" onPress={() => setIsNewCategory(false)} />}
        placeholder="Name the category"
        autoFocus
      />
    );
  }

  const usedCategories = summary ? listCategoryTotals(summary).map((total) => total.category) : [];
  const categories = new Set([...usedCategories, ...DEFAULT_SPEND_CATEGORIES, value]);
  const options = [...categories].filter(Boolean).map(buildCategoryOption);
  return (
    <SelectField
      name="category"
      label="Category"
      options={[...options, NEW_CATEGORY_OPTION]}
      onSelect={handleSelect}
    />
  );
}
