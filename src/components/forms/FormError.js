import Banner from '../Banner';

/** A failed submit whose error belongs to no field. */
export default function FormError({ form }) {
  const message = form.formState.errors.root?.submit?.message;
  if (!message) return null;

  return <Banner role="alert" tone="red" icon="alert-circle-outline" message={message} />;
}
