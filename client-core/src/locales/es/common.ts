export const common = {
  appName: 'Crewlight',
  tagline: 'Siempre que te localizan, hay una luz encendida.',
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  remove: 'Quitar',
  retry: 'Reintentar',
  save: 'Guardar',
  showMore: 'Ver más',
  loadFailed: 'No se pudo cargar',
  offline: 'Sin conexión',
  cachedData: 'Datos guardados · {{age}}',
  discard: {
    title: '¿Descartar los cambios?',
    description: 'Lo que escribiste no se guardará.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  role: { admin: 'Admin', manager: 'Responsable', employee: 'Personal' },
  validation: {
    required: 'Completa este campo.',
    minLength: 'Usa al menos {{limit}} caracteres.',
    maxLength: 'Usa como máximo {{limit}} caracteres.',
    pattern: 'El formato no es correcto.',
    range: 'Escribe un número entre {{minimum}} y {{maximum}}.',
  },
};

export const commonErrors = {
  unknown: 'Algo falló por nuestra parte. Inténtalo de nuevo.',
  timeout: 'El servidor tarda demasiado en responder.',
  unreachable: 'No se puede conectar con el servidor. Revisa tu conexión.',
  forbidden: 'Tu rol no permite hacer esto.',
  notFound: 'Esto ya no existe.',
  invalidInput: 'Revisa los datos e inténtalo de nuevo.',
  payloadTooLarge: 'Es demasiado grande para enviarlo.',
  tlsRequired:
    'Esta conexión no es segura. Usa una dirección que empiece por https.',
  crossOriginRequest:
    'Abre Crewlight en su propia dirección e inténtalo de nuevo.',
  routeNotFound:
    'El servidor no admite esta acción. Actualiza o recarga Crewlight.',
  invalidToken: 'Tu sesión se cerró. Vuelve a iniciarla.',
  companySuspended: 'El servicio no está activo para tu empresa.',
  invalidCredentials: 'El usuario o la contraseña no son correctos.',
  invalidActivationCode:
    'El código es incorrecto, ya se usó o caducó. Pide otro a administración.',
  wrongPassword: 'Esta no es tu contraseña actual.',
  databaseUnavailable:
    'Crewlight no está disponible ahora. Inténtalo en un momento.',
  tooManyRequests:
    'Demasiadas solicitudes. Espera unos segundos e inténtalo de nuevo.',
  tooManyAttempts: 'Demasiados intentos. Vuelve a probar en 15 minutos.',
};
