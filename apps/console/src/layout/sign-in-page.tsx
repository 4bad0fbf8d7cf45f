import PetsIcon from '@mui/icons-material/Pets';
import { Alert, Avatar, Button, Card, Stack, Typography } from '@mui/material';
import { signInSchema } from '@petcare/domain/accounts/credentials';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, PasswordInput, TextInput, useLogin } from 'react-admin';

import { usePalette } from '../design/themes';
import { schemaResolver } from '../records/schema-resolver';

const resolver = schemaResolver(signInSchema);

export function SignInPage(): ReactElement {
  const colors = usePalette();
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (credentials: object) => login(credentials) });
  return (
    <Stack component="main" minHeight="100vh" alignItems="center" justifyContent="center" p={2}>
      <Card sx={{ p: 4, width: '100%', maxWidth: 400 }}>
        <Form
          defaultValues={{ email: '', password: '' }}
          resolver={resolver}
          onSubmit={(credentials: object) => signIn.mutate(credentials)}
          disableInvalidFormNotification
          noValidate
        >
          <Stack gap={1}>
            <Avatar sx={{ width: 56, height: 56, bgcolor: colors.brandTint, color: colors.brand }}>
              <PetsIcon />
            </Avatar>
            <Typography variant="h5" component="h1" mb={2}>
              Pet Care console
            </Typography>
            <TextInput source="email" label="E-mail" type="email" autoComplete="username" autoFocus />
            <PasswordInput source="password" autoComplete="current-password" />
            {signIn.error && <Alert severity="error">{signIn.error.message}</Alert>}
            <Button type="submit" variant="contained" size="large" loading={signIn.isPending}>
              Sign in
            </Button>
            <Typography variant="body2" color="textSecondary" mt={2}>
              Whoever runs the server makes accounts and resets passwords, with <code>petcare admin add</code>
              .
            </Typography>
          </Stack>
        </Form>
      </Card>
    </Stack>
  );
}
