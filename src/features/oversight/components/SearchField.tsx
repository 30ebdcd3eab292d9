import Search from 'lucide-react-native/icons/search';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function SearchField(props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>) {
  return (
    <TextField
      {...props}
      placeholder={props.label}
      isLabelHidden
      isRounded
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      maxLength={254}
    />
  );
}
