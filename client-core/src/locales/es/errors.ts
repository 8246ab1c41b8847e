export const errors = {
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
    'El código es incorrecto, ya se usó o caducó. Pide otro a tu administrador.',
  wrongPassword: 'Esta no es tu contraseña actual.',
  databaseUnavailable:
    'Crewlight no está disponible ahora. Inténtalo en un momento.',
  tooManyRequests:
    'Demasiadas solicitudes. Espera unos segundos e inténtalo de nuevo.',
  tooManyAttempts: 'Demasiados intentos. Vuelve a probar en 15 minutos.',

  loginTaken: 'Este usuario ya existe. Elige otro.',
  deviceIdTaken: 'Ya hay un localizador registrado con este ID.',
  phoneNumberTaken: 'Este número ya está registrado.',
  lastAdmin:
    'Tu empresa necesita un administrador. Nombra antes a otra persona.',
  userDeactivated: 'Esta cuenta está desactivada. Reactívala primero.',
  consentRequestTooSoon:
    'Solo se puede enviar un SMS de consentimiento por hora. Inténtalo más tarde.',
  consentAlreadyGranted:
    'Su titular ya aceptó la localización de este teléfono.',
  deletionRequestResolved: 'Otra persona ya respondió a esta solicitud.',

  recipientDeactivated: 'Esta cuenta está desactivada.',
  noRecipient: 'Ahora nadie puede recibirlo. Elige a otra persona.',

  mapNotLoaded:
    'No habrá direcciones ni rutas hasta que tu operador cargue un mapa.',
  outsideMap: 'El origen o el destino está fuera del área de tu mapa.',
  noRoadNearby: 'No hay ninguna vía cerca del origen o del destino.',
  noRoute: 'No hay ruta por carretera entre estos dos puntos.',

  polygonSelfIntersects:
    'El contorno se cruza consigo mismo. Mueve un vértice para corregirlo.',
  polygonTooSmall: 'El contorno es demasiado pequeño. Separa más sus vértices.',
  polygonTooLarge: 'Un sitio puede medir como máximo 20 km de lado a lado.',
  geofenceLimitReached:
    'Tu empresa alcanzó el límite de 5000 sitios. Quita uno primero.',

  rangeReversed: 'El fin debe ser posterior al inicio.',
  rangeTooLong: 'Elige 31 días o menos.',

  importColumnDuplicated:
    'Dos encabezados designan la misma columna, como Phone y Mobile. Quita uno o cámbiale el nombre.',
  importEmpty: 'Este archivo no tiene filas que importar.',
  importHeaderMissing:
    'No se encontró la fila de encabezados. Debe tener Name y al menos uno de estos: Login, Device ID o Phone number.',
  importRowsInvalid:
    'Algunas filas se añadieron después de revisar el archivo. Elígelo de nuevo para ver cuáles.',
  importTooManyRows:
    'Este archivo tiene más de 10.000 filas. Divídelo en varios.',
  spreadsheetContentTooLarge:
    'Este archivo ocupa demasiado al abrirlo. Copia solo tus filas en la plantilla.',
  spreadsheetDamaged:
    'Este archivo está dañado. Ábrelo en tu programa de hojas de cálculo y guárdalo de nuevo.',
  spreadsheetLegacyOrEncrypted:
    'Es un archivo XLS antiguo o tiene contraseña. Guárdalo como XLSX sin contraseña.',
  spreadsheetNotUtf8:
    'Este archivo no está en UTF-8 y los nombres podrían salir mal. Guárdalo como «CSV UTF-8» o XLSX.',
  spreadsheetTypeUnsupported:
    'Este tipo de archivo no se puede importar. Guárdalo como XLSX o CSV.',

  reportTooLarge:
    'Son demasiados datos a la vez. Elige un periodo más corto o menos unidades.',

  timeInFuture:
    'El reloj de este teléfono está mal. Activa la hora automática e inténtalo de nuevo.',
  dataDeleted: 'Este turno se eliminó con el resto de tus datos.',

  taskCancelled: 'Esta tarea se canceló.',
  invalidTransition: 'Esta tarea ya cambió de estado.',
  notTaskCreator: 'Solo quien envió esta tarea puede cancelarla.',
  notTaskAssignee: 'Esta tarea está asignada a otra persona.',
  notVehicle: 'Solo un vehículo puede tener conductor.',
  notEmployee: 'Solo puede conducir el personal con una cuenta activa.',

  teamNameTaken: 'Ya hay otro equipo con este nombre.',

  positionRequestTooSoon: 'Este teléfono se localizó hace menos de 5 minutos.',
  consentMissing: 'Su titular no ha aceptado la localización de este teléfono.',
  gatewayUnavailable: 'La red móvil no respondió. Inténtalo de nuevo.',
  notBasicPhone: 'La red solo puede localizar teléfonos básicos.',
  unitRemoved: 'Esta unidad se retiró.',
};
