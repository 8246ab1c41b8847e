export const admin = {
  title: 'Administración',
  summary: 'Usuarios, unidades y privacidad',
  manage: 'Gestionar',
  name: 'Nombre',
  rename: 'Cambiar nombre',
  filter: 'Mostrar',
  actionsFor: 'Acciones para {{name}}',
  column: {
    actions: 'Acciones',
    status: 'Estado',
    lastSeen: 'Última señal',
    requestedAt: 'Fecha de solicitud',
    time: 'Cuándo',
    event: 'Quién y qué',
  },
  noMatches: {
    title: 'Sin resultados',
    description: 'Revisa lo que escribiste o prueba con menos letras.',
  },
  add: {
    title: 'Añadir unidad',
    description: '¿Cómo se localizará a esta persona o vehículo?',
    app: {
      title: 'Invitar a una persona',
      description: 'Usa la app Crewlight',
    },
    tracker: {
      title: 'Añadir localizador',
      description: 'Un dispositivo GPS o GLONASS',
    },
    network: {
      title: 'Añadir teléfono básico',
      description: 'Se localiza por la red móvil',
    },
  },
  roleDescription: {
    employee: 'Comparte su ubicación en los turnos y recibe tareas',
    manager: 'Ve el mapa y el historial, y envía tareas',
    admin: 'Además añade personas y unidades, y gestiona la privacidad',
  },
  invitation: {
    loginHint: 'Lo usará para iniciar sesión. No se puede cambiar después.',
    loginPattern: 'El usuario no puede tener espacios.',
    submit: 'Crear invitación',
  },
  code: {
    title: 'Código de invitación',
    heading: 'Envía este código a {{name}}',
    instructions:
      'Debe tocar «Tengo un código de invitación» en Crewlight y elegir su contraseña.',
    validUntil: 'Válido hasta',
    warning: 'El código sirve una vez y solo se muestra ahora.',
    share: 'Compartir código',
    copy: 'Copiar invitación',
    copied: 'Copiada',
    copyFailed: 'No se pudo copiar. Selecciona el código y cópialo a mano.',
    message:
      'Únete a {{company}} en Crewlight. Abre la app, toca «Tengo un código de invitación» y escribe {{code}}. Tu usuario es {{login}}. El código sirve una vez, hasta el {{date}}.',
    consoleHint: 'En un ordenador, escribe el código en {{url}}',
  },
  users: {
    title: 'Usuarios',
    detailTitle: 'Gestionar cuenta',
    search: 'Buscar por nombre o usuario',
    you: 'Tú',
    role: 'Rol',
    state: {
      invited: 'Sin activar',
      active: 'Cuenta activa',
      deactivated: 'Cuenta desactivada',
    },
    changeRole: {
      title: '¿Cambiar el rol de {{name}}?',
      employee:
        'Como personal de campo solo verá su propio día y aparecerá en el mapa durante sus turnos.',
      manager:
        'Como responsable verá la ubicación y el historial de todo el personal, y no compartirá los suyos.',
      admin:
        'Como admin verá la ubicación y el historial de todo el personal, gestionará usuarios y podrá eliminar datos. No compartirá su ubicación.',
      action: 'Cambiar rol',
    },
    resetPassword: {
      action: 'Restablecer contraseña',
      hint: 'También si perdió el teléfono',
      title: '¿Restablecer la contraseña de {{name}}?',
      description:
        'Su contraseña dejará de funcionar y se cerrarán todas sus sesiones. Recibirás un código para que elija otra.',
    },
    renewInvitation: {
      action: 'Crear otro código',
      hint: 'Si el suyo se perdió o caducó',
      title: '¿Crear otro código para {{name}}?',
      description: 'Su código anterior dejará de funcionar.',
    },
    deactivate: {
      action: 'Desactivar cuenta',
      hint: 'También retira su unidad',
      title: '¿Desactivar la cuenta de {{name}}?',
      description:
        'Se cerrarán todas sus sesiones, saldrá del mapa y no podrá entrar hasta que reactives la cuenta. Su historial y sus mensajes se conservan.',
      sentTasks:
        'Se cancelarán las tareas abiertas que envió a personas con la cuenta desactivada.',
      openTasks_one:
        'Aún tiene {{count}} tarea abierta. Seguirá en Tareas hasta que quien la envió la cancele o también tenga la cuenta desactivada.',
      openTasks_many:
        'Aún tiene {{count}} de tareas abiertas. Seguirán en Tareas hasta que quien las envió las cancele o también tenga la cuenta desactivada.',
      openTasks_other:
        'Aún tiene {{count}} tareas abiertas. Seguirán en Tareas hasta que quien las envió las cancele o también tenga la cuenta desactivada.',
    },
    reactivate: {
      action: 'Reactivar cuenta',
      title: '¿Reactivar la cuenta de {{name}}?',
      description: 'Podrá volver a entrar con la contraseña que tenía.',
    },
  },
  units: {
    title: 'Unidades',
    detailTitle: 'Gestionar unidad',
    search: 'Nombre, ID o número',
    kind: 'Tipo',
    source: {
      app: 'App móvil',
      tracker: 'Localizador',
      network: 'Teléfono básico',
    },
    added: 'Unidad añadida: {{name}}',
    inService: 'En servicio',
    archived: {
      title: 'Unidades retiradas',
      since: 'Se retiró el {{date}}',
      emptyTitle: 'No hay unidades retiradas',
      description:
        'Una unidad retirada conserva su historial. Elígela aquí para solicitar que se eliminen sus datos.',
    },
    tracker: {
      identifier: 'ID del dispositivo',
      identifierHint:
        'Viene impreso en el localizador, a menudo como IMEI. No se puede cambiar después.',
      identifierPattern:
        'Usa solo letras sin tilde, cifras y . : _ - sin espacios.',
      disclosure:
        'Un localizador transmite a todas horas. La app se lo indica a quien conduce el vehículo.',
      submit: 'Añadir localizador',
      removal:
        'Saldrá del mapa y ya no se aceptarán sus posiciones. Su historial se conserva y su ID queda reservado para tu empresa.',
    },
    network: {
      identifier: 'Número de teléfono',
      identifierHint: 'Con el prefijo del país. No se puede cambiar después.',
      identifierPattern:
        'Escribe el número completo, con + y el prefijo del país.',
      disclosure:
        'Su titular recibirá un SMS y solo se podrá localizar si acepta.',
      submit: 'Añadir y pedir consentimiento',
      removal:
        'Saldrá del mapa y ya no se podrá localizar. Su historial se conserva.',
    },
    consent: {
      title: 'Consentimiento',
      granted: 'Su titular aceptó la localización',
      askedAt: 'Última solicitud: {{time}}',
      notSent: 'Aún no se pudo enviar el SMS',
      resend: 'Volver a pedir consentimiento',
      resendTitle: '¿Enviar otro SMS a {{name}}?',
      resent: 'SMS de consentimiento enviado',
    },
    remove: {
      action: 'Retirar unidad',
      title: '¿Retirar la unidad {{name}}?',
      done: 'Unidad retirada: {{name}}',
    },
  },
  drivers: {
    title: 'Conductores',
    search: 'Buscar vehículo o conductor',
    empty: {
      title: 'Aún no hay vehículos',
      description:
        'Añade el localizador de un vehículo y elige quién lo conduce.',
    },
  },
  deletion: {
    title: 'Solicitudes de eliminación',
    pendingCount_one: '{{count}} solicitud pendiente',
    pendingCount_many: '{{count}} de solicitudes pendientes',
    pendingCount_other: '{{count}} solicitudes pendientes',
    empty: {
      title: 'No hay solicitudes',
      description:
        'Cuando alguien pida eliminar sus datos, tendrás 30 días para responder aquí.',
    },
    answered: 'Respondidas',
    requestedOn: 'Solicitud del {{date}}',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_many: 'Quedan {{count}} de días',
    daysLeft_other: 'Quedan {{count}} días',
    overdue: 'Vencida',
    file: {
      action: 'Solicitar eliminación de datos',
      hint: 'Si la persona ya no está o no tiene la app, crea la solicitud desde su fila en Usuarios, Unidades o Unidades retiradas.',
      title: '¿Solicitar la eliminación de los datos de {{name}}?',
      description:
        'La solicitud pasa a la cola. No se elimina nada hasta que un administrador la complete allí.',
      confirm: 'Añadir a la cola',
      done: 'Solicitud añadida a la cola',
    },
    complete: {
      action: 'Eliminar datos',
      title: '¿Eliminar los datos de {{name}}?',
      description:
        'Se eliminarán todas sus posiciones y turnos, sus tareas asignadas y sus mensajes. No se puede deshacer.',
      confirm: 'Eliminar para siempre',
      done: 'Se eliminaron los datos de {{name}}',
    },
    reject: {
      action: 'Rechazar',
      title: 'Rechazar solicitud',
      description: '{{name}} verá el motivo y podrá volver a pedirlo.',
      reason: 'Motivo',
      done: 'Solicitud rechazada',
    },
  },
  audit: {
    title: 'Auditoría',
    category: {
      all: 'Todo',
      locationView: 'Consultas',
      administration: 'Administración',
    },
    empty: {
      title: 'Aún no hay registros',
      description:
        'Aquí aparecen las consultas de ubicación y las acciones de administración.',
    },
    operator: 'El operador',
    event: {
      detailViewed: '{{actor}} consultó la posición de {{subject}}',
      historyViewed: '{{actor}} consultó el historial de {{subject}}',
      trackExported: '{{actor}} exportó el recorrido de {{subject}}',
      reportViewed: '{{actor}} consultó un informe sobre {{subject}}',
      reportExported: '{{actor}} exportó un informe sobre {{subject}}',
      presenceSearched:
        '{{actor}} encontró a {{subject}} con «¿Quién estuvo aquí?»',
      visitsViewed: '{{actor}} consultó las visitas de {{subject}}',
      positionRequested: '{{actor}} localizó a {{subject}}',
      userInvited: '{{actor}} invitó a {{subject}}',
      userRenamed: '{{actor}} cambió el nombre de {{subject}}',
      roleChanged: '{{actor}} cambió el rol de {{subject}}',
      userDeactivated: '{{actor}} desactivó la cuenta de {{subject}}',
      userReactivated: '{{actor}} reactivó la cuenta de {{subject}}',
      passwordReset: '{{actor}} restableció la contraseña de {{subject}}',
      unitAdded: '{{actor}} añadió la unidad {{subject}}',
      unitRenamed: '{{actor}} cambió el nombre de {{subject}}',
      unitRemoved: '{{actor}} retiró la unidad {{subject}}',
      driverAssigned: '{{actor}} asignó un conductor a {{subject}}',
      driverUnassigned: '{{actor}} quitó el conductor de {{subject}}',
      deletionRequested: '{{actor}} solicitó eliminar los datos de {{subject}}',
      deletionCompleted: '{{actor}} eliminó los datos de {{subject}}',
      deletionRejected:
        '{{actor}} rechazó la eliminación de los datos de {{subject}}',
      personalDataDownloaded: '{{actor}} descargó sus propios datos',
      timeZoneChanged: '{{actor}} cambió la zona horaria',
      noticeChanged: '{{actor}} cambió el aviso de seguimiento',
      retentionChanged: '{{actor}} cambió cuánto se conserva el historial',
    },
    ownEvent: {
      userRenamed: '{{actor}} cambió su propio nombre',
      roleChanged: '{{actor}} cambió su propio rol',
      userDeactivated: '{{actor}} desactivó su propia cuenta',
      passwordReset: '{{actor}} restableció su propia contraseña',
      deletionRequested: '{{actor}} solicitó eliminar sus propios datos',
      deletionCompleted: '{{actor}} eliminó sus propios datos',
      deletionRejected: '{{actor}} rechazó la eliminación de sus propios datos',
    },
  },
  company: {
    title: 'Empresa',
    timeAndHistory: 'Hora e historial',
    timeZone: {
      title: 'Zona horaria',
      search: 'Buscar ciudad (en inglés)',
      confirmTitle: '¿Cambiar a la hora de {{city}}?',
      description:
        'Toda la empresa verá las horas en esta zona, y los días del historial empezarán a su medianoche.',
      confirm: 'Cambiar zona horaria',
    },
    notice: {
      standard: 'Estándar',
      custom: 'Propio',
      text: 'Texto del aviso',
      description:
        'El personal lee y acepta cada versión nueva antes de su siguiente turno.',
      restore: 'Usar el texto estándar',
      submit: 'Publicar aviso',
      done: 'Aviso publicado',
    },
    retention: {
      title: 'Conservar historial',
      description:
        'Las posiciones y los turnos más antiguos se eliminan automáticamente.',
      unlimited: 'Siempre',
      years_one: '{{count}} año',
      years_many: '{{count}} de años',
      years_other: '{{count}} años',
      confirmTitle: '¿Conservar el historial {{period}}?',
      confirmDescription:
        'Se eliminarán las posiciones y los turnos anteriores al {{date}}, y los demás cuando cumplan {{period}}. No se puede deshacer.',
      fixCount: 'Posiciones por eliminar',
      shiftCount: 'Turnos por eliminar',
      confirm: 'Eliminar historial antiguo',
    },
  },
};
