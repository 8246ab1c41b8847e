export const imports = {
  title: 'Import',
  upload: {
    title: 'Add people, trackers and basic phones at once',
    description:
      'Drop a CSV or XLSX file here. You review every row before anything is saved.',
    choose: 'Choose a file',
    limits: 'Up to 10,000 rows and 5 MB',
    tooLarge:
      'This file is larger than 5 MB. Split it, or remove the sheets and pictures that you do not need.',
    unreadable: 'This file cannot be opened. Choose a CSV or XLSX file.',
    checking: 'Checking the rows…',
    replace: 'Choose another file',
    nothingSaved: 'Nothing has been saved',
  },
  guide: {
    title: 'What goes in the file',
    description:
      'One row for each person or vehicle, with a name and one of: login, device ID or phone number.',
    template: { xlsx: 'Excel template', csv: 'CSV template' },
    content: 'What to enter',
    example: 'Example',
    name: {
      content: 'The name that managers see. Required.',
      example: 'Luca Moretti',
    },
    login: {
      content: 'Invites the person to the app.',
      example: 'luca.moretti',
    },
    deviceId: { content: 'Adds a tracker.', example: '356938035643809' },
    phoneNumber: {
      content: 'Adds a basic phone, and asks its owner for consent by text.',
      example: '+44 7700 900461',
    },
    role: {
      content:
        'With a login: Employee, Manager or Admin. Empty means Employee.',
      example: 'Manager',
    },
    kind: {
      content:
        'Employee or Vehicle. Empty means Vehicle for a tracker, and otherwise Employee.',
      example: 'Vehicle',
    },
    team: {
      content:
        'Optional. A new name creates the team. Managers and admins join none.',
      example: 'Installations',
    },
  },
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
    rowNumber: 'Row',
    column: 'Column',
    value: 'Value',
    cause: 'What to fix',
    source: 'Added as',
    identifier: 'Login, ID or number',
    emptyCell: 'Empty',
    wholeRow: 'Whole row',
  },
  source: { app: 'Invitation', tracker: 'Tracker', network: 'Basic phone' },
  count: {
    app_one: '{{count, number}} invitation',
    app_other: '{{count, number}} invitations',
    tracker_one: '{{count, number}} tracker',
    tracker_other: '{{count, number}} trackers',
    network_one: '{{count, number}} basic phone',
    network_other: '{{count, number}} basic phones',
    newTeam_one: '{{count, number}} new team',
    newTeam_other: '{{count, number}} new teams',
  },
  preview: {
    invalidRows_one: '{{count, number}} row to fix',
    invalidRows_other: '{{count, number}} rows to fix',
    validRows_one: '{{count, number}} row ready',
    validRows_other: '{{count, number}} rows ready',
    fixHint:
      'Nothing has been saved. Fix these rows in your spreadsheet, then choose the file again.',
    restorePlus: 'Add the missing + to phone numbers',
    restorePlusHint:
      'Only if each of them starts with its country code. Otherwise a stranger could get the consent text.',
    newTeams_one: 'New team: {{names}}',
    newTeams_other: 'New teams: {{names}}',
    ignoredColumns_one: 'Column not imported: {{names}}',
    ignoredColumns_other: 'Columns not imported: {{names}}',
    ignoredSheets_one: 'Sheet not imported: {{names}}',
    ignoredSheets_other: 'Sheets not imported: {{names}}',
    submit_one: 'Import {{count, number}} row',
    submit_other: 'Import {{count, number}} rows',
  },
  cause: {
    required: 'This cell needs a value.',
    tooShort: 'Too short. Use at least {{lengthLimit}} characters.',
    tooLong: 'Too long. Use at most {{lengthLimit}} characters.',
    dateCell:
      'The spreadsheet turned this into a date. Format the column as Text and type it again.',
    formulaError:
      'A formula in the spreadsheet failed here. Type the value or clear the cell.',
    roundedNumber:
      'The spreadsheet rounded this number, and its last digits are lost. Format the column as Text and type it again.',
    formattedNumber:
      'The spreadsheet added separators to this number. Format the column as Text and type it again.',
    plusMissing:
      'The + before the country code is missing. Spreadsheets drop it from number cells.',
    identifierMissing: 'Add a login, a device ID or a phone number.',
    multipleIdentifiers:
      'A row takes only one of login, device ID and phone number. Clear the others.',
    roleWithoutLogin: 'Only someone with a login can be a manager or an admin.',
    vehicleWithLogin: 'A vehicle cannot have a login. Give it a device ID.',
    duplicate: 'Row {{firstRowNumber}} has the same value.',
    taken:
      'Already in use. Delete the row if you added it before, or enter another value.',
    cellWithoutHeader:
      'This value is in a column without a heading. In a CSV file, put quotes around a name that contains a comma.',
    unclosedQuote:
      'A quote mark opens here and never closes, so the rows below cannot be read.',
  },
  invalidValue: {
    name: 'This name has a character that cannot be saved. Type it again.',
    login: 'A login cannot contain spaces or hidden characters.',
    deviceId: 'Use only letters, digits and . : _ -',
    phoneNumber:
      'Enter the whole number with + and its country code, like +44 7700 900461.',
    role: 'Use Employee, Manager or Admin.',
    kind: 'Use Employee or Vehicle.',
    team: 'This name has a character that cannot be saved. Type it again.',
  },
  result: {
    title: 'Import complete',
    codesTitle: 'Download the invitation codes now',
    codesDescription:
      'You cannot get them later. Each code sets one password and lasts 7 days.',
    download: { xlsx: 'Download for Excel', csv: 'Download CSV' },
    consentTitle: 'Consent texts are on their way',
    consentDescription:
      'Each basic phone shows “Waiting for consent” until its owner agrees.',
    viewUnits: 'View units',
    restart: 'Import another file',
  },
  leave: {
    title: 'Leave without the invitation codes?',
    description:
      'You would have to create a new code for each person under Users.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
} as const;
