export const privacy = {
  title: 'Privacidad',
  myData: 'Mis datos',
  notice: {
    title: 'Aviso de seguimiento',
    heading: 'Cómo usa {{company}} la ubicación',
    version: 'Versión {{version}}',
    accepted: 'Aceptaste esta versión',
    notAccepted:
      'Te pediremos que aceptes esta versión antes de tu próximo turno',
    standardText:
      'La app comparte tu ubicación, velocidad y nivel de batería con tu empresa solo durante un turno que tú inicias. Puedes pausarlo o terminarlo cuando quieras, y nadie más puede activar el envío de tu ubicación.\n\nMientras la compartes, tu teléfono muestra un aviso. Responsables y administradores te ven en el mapa en vivo y pueden abrir tu historial. En Ajustes puedes ver quién lo abrió.\n\nUn vehículo de empresa con localizador transmite su posición a todas horas.\n\nEn Ajustes puedes descargar tus datos o pedir que se eliminen.',
  },
  access: {
    title: 'Quién vio mi ubicación',
    accountTitle: 'Actividad de la cuenta',
    liveMap:
      'Mientras compartes tu ubicación, tus responsables te ven en el mapa en vivo. Esta lista muestra quién además abrió o exportó tu posición o tu historial.',
    empty: {
      title: 'Nada por ahora',
      description:
        'Nadie ha abierto tus datos ni ha restablecido tu contraseña.',
    },
    event: {
      detailViewed: 'Consultó tu posición',
      historyViewed: 'Consultó tu historial',
      trackExported: 'Exportó tu recorrido',
      reportViewed: 'Consultó un informe que te incluye',
      reportExported: 'Exportó un informe que te incluye',
      presenceSearched: 'Te encontró con «¿Quién estuvo aquí?»',
      visitsViewed: 'Consultó tus visitas a un sitio',
      positionRequested: 'Localizó tu teléfono',
      passwordReset: 'Restableció tu contraseña',
    },
  },
  download: {
    action: 'Descargar mis datos',
    hint: 'Todo lo guardado sobre ti, en un archivo',
    submit: 'Descargar',
  },
  deletion: {
    title: 'Eliminar mis datos',
    description:
      'Puedes pedir a {{company}} que elimine lo que Crewlight ha registrado sobre ti. Un administrador responde en un plazo de 30 días.',
    scope: {
      title: 'Qué se elimina',
      locations: 'Tus posiciones y turnos',
      tasks: 'Tus tareas asignadas',
      messages: 'Tus mensajes',
      footnote:
        'Tu cuenta se conserva y puedes seguir usando la app. Si quieres una copia, descarga antes tus datos.',
    },
    action: 'Solicitar eliminación',
    confirmTitle: '¿Pedir que se eliminen tus datos?',
    confirmDescription:
      'Cuando un administrador complete la solicitud, tus posiciones, turnos, tareas y mensajes se eliminarán para siempre.',
    confirm: 'Enviar solicitud',
    state: { pending: 'Pendiente', done: 'Completada', rejected: 'Rechazada' },
    pending: {
      title: 'Tu solicitud está pendiente',
      description:
        'Enviada el {{date}}. Tendrás respuesta a más tardar el {{dueDate}}.',
    },
    done: {
      title: 'Tus datos se eliminaron',
      description: 'Se eliminó todo lo registrado hasta el {{date}}.',
    },
    rejected: {
      title: 'Tu solicitud se rechazó',
      description: 'Motivo indicado el {{date}}: {{note}}',
    },
  },
};
