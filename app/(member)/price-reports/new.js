import { useWatch } from 'react-hook-form';
import contract from '../../../src/api/contract.json';
import Banner from '../../../src/components/Banner';
import ChipField from '../../../src/components/forms/ChipField';
import DateField from '../../../src/components/forms/DateField';
import FormScreen from '../../../src/components/forms/FormScreen';
import MoneyField from '../../../src/components/forms/MoneyField';
import PickerField from '../../../src/components/forms/PickerField';
import { useDraftForm } from '../../../src/hooks/useDraftForm';
import { useGoBack } from '../../../src/hooks/useGoBack';
import {
  useCreatePriceReport,
  usePriceSeries,
  usePriceSummary,
} from '../../../src/hooks/usePrices';
import { showToast } from '../../../src/store/toastStore';
import { getToday } from '../../../src/utils/dates';
import { createMoneyRule } from '../../../src/utils/fieldRules';
import { getOptions, LABELS } from '../../../src/utils/labels';
import { formatNextReport, getOldestReportDate, getReportUnit } from '../../../src/utils/prices';

const RULES = {
  amountCents: createMoneyRule({
    ...contract.NewPriceReport.amountCents,
    required: 'Enter the price',
  }),
};

// Per space per year comes first, because that is how growers quote.
const SPACE_UNIT_OPTIONS = [
  { value: 'per_head_year', label: 'Per space per year' },
  { value: 'per_head_month', label: 'Per head per month' },
];

export default function NewPriceReportScreen() {
  const goBack = useGoBack();
  const [series, setSeries] = usePriceSeries();
  const { mutateAsync: createPriceReport } = useCreatePriceReport();

  const handleSubmit = async ({ spaceUnit, ...values }, idempotencyKey) => {
    const fields = { ...values, unit: getReportUnit(values.category, spaceUnit) };
    await createPriceReport({ fields, idempotencyKey });
    setSeries(fields);
  };

  const handleSuccess = () => {
    showToast('Price reported. Thank you.');
    goBack();
  };

  const form = useDraftForm({
    defaultValues: {
      ...series,
      spaceUnit: SPACE_UNIT_OPTIONS[0].value,
      amountCents: '',
      observedOn: getToday(),
    },
    rules: RULES,
    onSubmit: handleSubmit,
    onSuccess: handleSuccess,
  });
  const { state, category, spaceUnit } = useWatch({ control: form.control });
  const { data: summary } = usePriceSummary({ state, category });
  const unit = getReportUnit(category, spaceUnit);

  return (
    <FormScreen
      form={form}
      title="Report a price"
      submitLabel="Send report"
      submitDisabledReason={formatNextReport(summary?.nextReportAt)}
    >
      <PickerField form={form} name="state" label="State" options={getOptions('State')} />
      <PickerField
        form={form}
        name="category"
        label="Category"
        options={getOptions('PriceCategory')}
      />
      <MoneyField form={form} name="amountCents" label="Price" unit={LABELS.PriceUnit[unit]} />
      {unit === spaceUnit && (
        <ChipField form={form} name="spaceUnit" label="Unit" options={SPACE_UNIT_OPTIONS} />
      )}
      <DateField
        form={form}
        name="observedOn"
        label="Date"
        hint="When you paid or were paid this price."
        minimumDate={getOldestReportDate()}
        maximumDate={getToday()}
      />
      <Banner
        tone="green"
        icon="shield-lock-outline"
        title="Reports are anonymous"
        message="Members see only figures that combine 3 or more reporters. You can report each category in each state once every 7 days."
      />
    </FormScreen>
  );
}
