export const settings = {
  title: 'Ajustes',
  general: 'General',
  account: 'Cuenta',
  passwordHint: 'La misma para la consola y la app móvil',
  appearance: 'Apariencia',
  rememberMeHint: 'Mantener la sesión en este teléfono',
  rememberBrowserHint: 'Mantener la sesión al cerrar el navegador',
  theme: { title: 'Tema', dark: 'Oscuro', light: 'Claro', system: 'Sistema' },
  language: { title: 'Idioma' },
  distanceUnit: {
    title: 'Distancias',
    kilometers: 'Kilómetros',
    miles: 'Millas',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    description:
      'Se borrarán los datos de la empresa guardados en este teléfono.',
    descriptionOnShift:
      'Tu turno terminará y dejarás de compartir tu ubicación. Se borrarán los datos de la empresa guardados en este teléfono.',
    credentialsKept:
      'Tu usuario y tu contraseña seguirán guardados. Si el teléfono es compartido, desactiva antes «Recordarme».',
    unsentText:
      'Tienes un mensaje sin enviar o un borrador. Se eliminará al cerrar sesión.',
    queuedFixes_one: 'Falta enviar {{count, number}} posición',
    queuedFixes_many: 'Falta enviar {{count, number}} de posiciones',
    queuedFixes_other: 'Falta enviar {{count, number}} posiciones',
    queuedFixesHint:
      'Lo que no se pueda enviar ahora quedará en este teléfono hasta que vuelvas a iniciar sesión.',
  },
};
