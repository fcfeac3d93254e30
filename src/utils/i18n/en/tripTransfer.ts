export const tripTransfer = {
  import: {
    title: 'Import trips',
    subtitle: 'From a spreadsheet',
    fromSpreadsheet: 'Import from a spreadsheet',
    reading: 'Reading your trips',
    startAgain: 'Use another file or other cells',
    submit_one: 'Import 1 trip',
    submit_other: 'Import {{count, number}} trips',
    succeeded_one: '1 trip imported',
    succeeded_other: '{{count, number}} trips imported',
  },
  export: {
    title: 'Export trips',
    subtitle: 'A CSV file for a spreadsheet',
    failed: 'We couldn’t make the file. Your trips are unchanged. Try again.',
  },
  source: {
    title: 'Bring your list',
    body: 'One row for each trip, with your first and last day away. You will see every trip before it is saved.',
    exampleLabel: 'An example table with the columns Start, End and Country',
    example: {
      header: { start: 'Start', end: 'End', destination: 'Country' },
      firstRow: { start: '25.05.23', end: '04.06.23', destination: 'Portugal' },
      secondRow: { start: '22.12.23', end: '02.01.24', destination: 'Canada' },
    },
    chooseFile: 'Choose a CSV file',
    pasteLabel: 'Or paste the cells',
    pastePlaceholder: 'Copy the rows in your spreadsheet and paste them here',
    pasteRequired: 'Paste your rows here, or choose a file.',
  },
  refusals: {
    tooLarge: {
      title: 'This list is too large',
      body: 'We can read up to 2 MB at a time. Keep only the dates and destinations, or import the list in parts.',
    },
    tooManyRows: {
      title: 'This list has too many rows',
      body: 'We can read up to 5,000 rows at a time. Import the list in parts.',
    },
    noTrips: {
      title: 'We found no trips',
      body: 'Each row needs a first and a last day in two separate cells, written like 25.05.2023.',
    },
    unclearColumns: {
      title: 'We can’t tell which dates to use',
      body: 'Write “Start” above your first days away and “End” above your last days away. Remove any other columns with dates.',
    },
    notUtf8: {
      title: 'This file is not UTF-8 text',
      body: 'Letters such as ü and é would come out wrong. In your spreadsheet, save it as “CSV UTF-8”, or copy the cells and paste them instead.',
    },
    unreadable: {
      title: 'We couldn’t open this file',
      body: 'If it is in the cloud, download it to your phone first. You can also paste the cells instead.',
    },
  },
  dateOrder: {
    title: 'Day or month first?',
    body: 'Row {{rowNumber}} says {{cell}}. Your list doesn’t show for certain which comes first. Your answer applies to every date written this way.',
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    noDate: 'This row would be left out',
  },
  preview: {
    tripsToImport_one: 'trip to import',
    tripsToImport_other: 'trips to import',
    errorCount_one: '1 row left out',
    errorCount_other: '{{count, number}} rows left out',
    storedCount: '{{count, number}} already saved',
    repeatedCount: '{{count, number}} repeated',
    errorHint:
      'Rows that are left out are not counted. Correct them and import the list again: we skip the trips you already have.',
    countingHint: 'Both travel days count as days abroad. We subtract each day only once.',
    rowNumber: 'Row {{rowNumber}}',
    interruption: {
      title_one: 'One stay interrupts your residence',
      title_other: '{{count, number}} stays interrupt your residence',
      body_one:
        'Check the stay from {{date, date}}. If it was for work or study, set its reason after the import.',
      body_other:
        'Check your long stays, starting with the one from {{date, date}}. If one was for work or study, set its reason after the import.',
    },
    permitLapse_one: 'Ask your migration office about the stay from {{date, date}}.',
    permitLapse_other:
      'Ask your migration office about {{count, number}} stays, the first from {{date, date}}.',
  },
  sections: {
    errors: 'Left out',
    newTrips: 'New trips',
    sharedTrips: 'Now for both of you',
    storedTrips: 'Already saved',
    repeatedTrips: 'Repeated in your list',
  },
  rowErrors: {
    missingStartDate: 'The first day is missing.',
    missingEndDate: 'The last day is missing.',
    invalidStartDate: 'The first day is not a valid date. Write it like 25.05.2023.',
    invalidEndDate: 'The last day is not a valid date. Write it like 25.05.2023.',
    dateOutOfRange: 'A date is before 1900 or more than 20 years ahead.',
    endBeforeStart: 'The return to Switzerland is before the day you left.',
    ambiguousTimeZone: 'A time in UTC may be the next day in Switzerland. Keep only the date.',
    invalidKind: 'The reason must be visit, workOrStudy or deregistered.',
    invalidQuotes: 'A quotation mark is out of place. Remove it.',
    aboveHeader: 'It has dates, but is above the column names.',
    totalRow: 'It looks like a total, not a trip.',
  },
};
