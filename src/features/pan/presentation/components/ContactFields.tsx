import {PanField, type StepFieldsProps} from './PanField';

export function ContactFields({form}: StepFieldsProps) {
  return (
    <>
      <PanField
        form={form}
        name="father_name"
        nextName="mother_name"
        kind="name"
      />
      <PanField form={form} name="mother_name" nextName="mobile" kind="name" />
      <PanField form={form} name="mobile" nextName="email" kind="mobile" />
      <PanField form={form} name="email" kind="email" />
    </>
  );
}
