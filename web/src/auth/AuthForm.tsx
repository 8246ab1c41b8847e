import { Anchor, Button, Stack, Text, Title } from '@mantine/core';
import type { ComponentProps, PropsWithChildren } from 'react';
import { Link, useLocation } from 'react-router';
import { FormError } from '../components/form/FormError';

interface AuthFormProps extends PropsWithChildren {
  title: string;
  description: string;
  errorMessage: string | null | undefined;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  link: { path: string; label: string };
}

export function AuthForm({
  title,
  description,
  errorMessage,
  submitLabel,
  isSubmitting,
  onSubmit,
  link,
  children,
}: AuthFormProps) {
  const { search } = useLocation();
  return (
    <form onSubmit={onSubmit} noValidate>
      <Title order={1} fz="xl">
        {title}
      </Title>
      <Text c="dimmed" mt="xs" mb="xl">
        {description}
      </Text>
      <Stack gap="lg">
        {children}
        <FormError message={errorMessage} />
        <Button type="submit" size="md" mt="sm" loading={isSubmitting}>
          {submitLabel}
        </Button>
        <Anchor
          component={Link}
          to={link.path + search}
          size="sm"
          fw={600}
          mx="auto"
          p="sm"
        >
          {link.label}
        </Anchor>
      </Stack>
    </form>
  );
}
