export const imports = {
  title: 'Importar',
  upload: {
    title: 'Añade personas, localizadores y teléfonos básicos de una vez',
    description:
      'Suelta aquí un archivo CSV o XLSX. Revisarás cada fila antes de guardar nada.',
    choose: 'Elegir archivo',
    limits: 'Hasta 10.000 filas y 5 MB',
    tooLarge:
      'Este archivo supera los 5 MB. Divídelo o quita las hojas e imágenes que no necesites.',
    unreadable: 'No se puede abrir este archivo. Elige un CSV o XLSX.',
    checking: 'Revisando las filas…',
    replace: 'Elegir otro archivo',
    nothingSaved: 'No se ha guardado nada',
  },
  guide: {
    title: 'Qué lleva el archivo',
    description:
      'Una fila por persona o vehículo, con un nombre y uno de estos datos: usuario, ID del dispositivo o teléfono. Los encabezados van en inglés, como en la plantilla.',
    template: { xlsx: 'Plantilla de Excel', csv: 'Plantilla CSV' },
    content: 'Qué escribir',
    example: 'Ejemplo',
    name: {
      content: 'El nombre que se verá en el mapa. Obligatorio.',
      example: 'Lucía Moreno',
    },
    login: {
      content: 'El usuario. Invita a la persona a la app.',
      example: 'lucia.moreno',
    },
    deviceId: {
      content: 'El ID del dispositivo. Añade un localizador.',
      example: '356938035643809',
    },
    phoneNumber: {
      content:
        'El número. Añade un teléfono básico y pide el consentimiento a su titular por SMS.',
      example: '+44 7700 900461',
    },
    role: {
      content:
        'El rol, si hay usuario: Employee (personal), Manager (responsable) o Admin. Vacío equivale a Employee.',
      example: 'Manager',
    },
    kind: {
      content:
        'Employee (persona) o Vehicle (vehículo). Vacío equivale a Vehicle en un localizador y a Employee en el resto.',
      example: 'Vehicle',
    },
    team: {
      content:
        'El equipo, opcional. Un nombre nuevo lo crea. No se aplica a responsables ni admins.',
      example: 'Instalaciones',
    },
  },
  /** The server matches headers in English only. */
  column: {
    name: 'Name',
    login: 'Login',
    deviceId: 'Device ID',
    phoneNumber: 'Phone number',
    role: 'Role',
    kind: 'Type',
    team: 'Team',
  },
  table: {
    rowNumber: 'Fila',
    column: 'Columna',
    value: 'Valor',
    cause: 'Qué corregir',
    source: 'Se añade como',
    identifier: 'Usuario, ID o número',
    emptyCell: 'Vacía',
    wholeRow: 'Toda la fila',
  },
  source: {
    app: 'Invitación',
    tracker: 'Localizador',
    network: 'Teléfono básico',
  },
  count: {
    app_one: '{{count, number}} invitación',
    app_many: '{{count, number}} de invitaciones',
    app_other: '{{count, number}} invitaciones',
    tracker_one: '{{count, number}} localizador',
    tracker_many: '{{count, number}} de localizadores',
    tracker_other: '{{count, number}} localizadores',
    network_one: '{{count, number}} teléfono básico',
    network_many: '{{count, number}} de teléfonos básicos',
    network_other: '{{count, number}} teléfonos básicos',
    newTeam_one: '{{count, number}} equipo nuevo',
    newTeam_many: '{{count, number}} de equipos nuevos',
    newTeam_other: '{{count, number}} equipos nuevos',
  },
  preview: {
    invalidRows_one: '{{count, number}} fila por corregir',
    invalidRows_many: '{{count, number}} de filas por corregir',
    invalidRows_other: '{{count, number}} filas por corregir',
    validRows_one: '{{count, number}} fila lista',
    validRows_many: '{{count, number}} de filas listas',
    validRows_other: '{{count, number}} filas listas',
    fixHint:
      'No se ha guardado nada. Corrige estas filas en tu hoja de cálculo y vuelve a elegir el archivo.',
    restorePlus: 'Añadir el + que falta en los teléfonos',
    restorePlusHint:
      'Solo si todos empiezan por el prefijo del país. Si no, el SMS podría llegar a otra persona.',
    newTeams_one: 'Equipo nuevo: {{names}}',
    newTeams_many: 'Equipos nuevos: {{names}}',
    newTeams_other: 'Equipos nuevos: {{names}}',
    ignoredColumns_one: 'Columna no importada: {{names}}',
    ignoredColumns_many: 'Columnas no importadas: {{names}}',
    ignoredColumns_other: 'Columnas no importadas: {{names}}',
    ignoredSheets_one: 'Hoja no importada: {{names}}',
    ignoredSheets_many: 'Hojas no importadas: {{names}}',
    ignoredSheets_other: 'Hojas no importadas: {{names}}',
    submit_one: 'Importar {{count, number}} fila',
    submit_many: 'Importar {{count, number}} de filas',
    submit_other: 'Importar {{count, number}} filas',
  },
  cause: {
    required: 'Esta celda necesita un valor.',
    tooShort: 'Demasiado corto. Usa al menos {{lengthLimit}} caracteres.',
    tooLong: 'Demasiado largo. Usa como máximo {{lengthLimit}} caracteres.',
    dateCell:
      'La hoja de cálculo lo convirtió en fecha. Da formato de texto a la columna y escríbelo de nuevo.',
    formulaError:
      'Aquí falló una fórmula de la hoja de cálculo. Escribe el valor o vacía la celda.',
    roundedNumber:
      'La hoja de cálculo redondeó este número y se perdieron sus últimas cifras. Da formato de texto a la columna y escríbelo de nuevo.',
    formattedNumber:
      'La hoja de cálculo añadió separadores a este número. Da formato de texto a la columna y escríbelo de nuevo.',
    plusMissing:
      'Falta el + antes del prefijo del país. Las hojas de cálculo lo quitan de las celdas numéricas.',
    identifierMissing: 'Añade un usuario, un ID de dispositivo o un teléfono.',
    multipleIdentifiers:
      'Cada fila admite solo uno: usuario, ID de dispositivo o teléfono. Borra los demás.',
    roleWithoutLogin: 'Solo quien tiene usuario puede ser responsable o admin.',
    vehicleWithLogin:
      'Un vehículo no puede tener usuario. Ponle un ID de dispositivo.',
    duplicate: 'La fila {{firstRowNumber}} tiene el mismo valor.',
    taken:
      'Ya está en uso. Elimina la fila si la añadiste antes o escribe otro valor.',
    cellWithoutHeader:
      'Este valor está en una columna sin encabezado. En un CSV, pon entre comillas los nombres con coma.',
    unclosedQuote:
      'Aquí se abren unas comillas que no se cierran, y no se pueden leer las filas siguientes.',
  },
  invalidValue: {
    name: 'Este nombre tiene un carácter que no se puede guardar. Escríbelo de nuevo.',
    login: 'El usuario no puede tener espacios ni caracteres ocultos.',
    deviceId: 'Usa solo letras sin tilde, cifras y . : _ -',
    phoneNumber:
      'Escribe el número completo con + y el prefijo del país, como +44 7700 900461.',
    role: 'Usa Employee, Manager o Admin.',
    kind: 'Usa Employee o Vehicle.',
    team: 'Este nombre tiene un carácter que no se puede guardar. Escríbelo de nuevo.',
  },
  result: {
    title: 'Importación completada',
    codesTitle: 'Descarga ahora los códigos de invitación',
    codesDescription:
      'No podrás obtenerlos después. Cada código sirve para crear una contraseña y dura 7 días.',
    download: { xlsx: 'Descargar para Excel', csv: 'Descargar CSV' },
    consentTitle: 'Los SMS de consentimiento están en camino',
    consentDescription:
      'Cada teléfono básico muestra «Falta consentimiento» hasta que su titular acepte.',
    viewUnits: 'Ver unidades',
    restart: 'Importar otro archivo',
  },
  leave: {
    title: '¿Salir sin los códigos de invitación?',
    description:
      'Tendrías que crear un código nuevo para cada persona en Usuarios.',
    confirm: 'Salir',
    cancel: 'Quedarme',
  },
};
