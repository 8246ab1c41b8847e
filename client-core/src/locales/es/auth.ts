export const auth = {
  welcome: 'Hola de nuevo',
  signInHint: 'Entra con tu cuenta de empresa.',
  login: 'Usuario',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  passwordHint: 'Al menos {{limit}} caracteres.',
  rememberMe: 'Recordarme',
  signIn: 'Iniciar sesión',
  haveInvitation: 'Tengo un código de invitación',
  activation: {
    title: 'Activa tu cuenta',
    description:
      'Escribe el código que te dio tu administrador y elige tu contraseña. Si la olvidaste, pide un código nuevo.',
    code: 'Código de invitación',
    password: 'Contraseña nueva',
    submit: 'Activar y entrar',
  },
  passwordChange: {
    title: 'Cambiar contraseña',
    description: 'Se cerrará la sesión en tus otros teléfonos y navegadores.',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    submit: 'Guardar contraseña',
    done: 'Contraseña cambiada',
  },
};
