import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  /** Follows `children` in the italic accent face. */
  accent?: string;
}

export function Heading({ variant = 'section', accent, children, ...props }: HeadingProps) {
  return (
    <Text role="heading" variant={variant} {...props}>
      {children}
      {accent ? (
        <Text variant={variant} weight="accent" tone={props.tone}>
          {accent}
        </Text>
      ) : null}
    </Text>
  );
}
