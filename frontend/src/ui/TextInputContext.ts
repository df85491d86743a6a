import { type ComponentType, createContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet on a phone needs its own input component to stay above the keyboard. */
export const TextInputContext = createContext<ComponentType<BaseInputProps>>(TextInput);
