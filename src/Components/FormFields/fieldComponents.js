import BarcodeField from './BarcodeField';
import CalculationField from './CalculationField';
import CheckboxField from './CheckboxField';
import ChoiceField from './ChoiceField';
import ContactField from './ContactField';
import DateTimeField from './DateTimeField';
import LocationField from './LocationField';
import MultipleChoiceField from './MultipleChoiceField';
import NoteField from './NoteField';
import NumberField from './NumberField';
import PhotoField from './PhotoField';
import SectionField from './SectionField';
import SignatureField from './SignatureField';
import TableField from './TableField';
import TextInputField from './TextInputField';

/** The component of each field type. Each receives the `FieldProps` of FieldView. */
export const FIELD_COMPONENTS = {
  barcode: BarcodeField,
  calculation: CalculationField,
  checkbox: CheckboxField,
  choice: ChoiceField,
  contact: ContactField,
  date: DateTimeField,
  location: LocationField,
  multilineText: TextInputField,
  multipleChoice: MultipleChoiceField,
  note: NoteField,
  number: NumberField,
  photo: PhotoField,
  section: SectionField,
  signature: SignatureField,
  table: TableField,
  text: TextInputField,
  time: DateTimeField,
};
