export const help = {
  title: 'Help',
  sample: {
    title: 'What does a year look like?',
    about: 'Try every screen on a made-up student and made-up schools. Your own records stay as they are.',
    enter: 'Look around with sample data',
    banner: 'Sample: made-up figures',
    leave: 'Leave sample',
  },
  z: {
    title: 'How the z-score works',
    caption: 'A guide only. It promises no offer.',
    formula: 'z = (my score − mean) ÷ standard deviation',
    example:
      'Say your last three mocks were {{mocks}}, so your score is {{mine}}. Admitted students averaged {{mean}}, with a standard deviation (SD) of {{sd}}.',
  },
  groups: {
    tabs: 'The screens',
    readings: 'Three readings of your fit',
    records: 'Your records',
  },
  topics: {
    today: {
      title: 'Today',
      text: 'Type a task at the bottom and press Enter. Choose its sub-area just above the box.\nTap the box to tick it, tap the text to edit it, drag the handle to reorder, and swipe left to delete.\nA routine comes back on the weekdays that you choose. What you did not finish can be brought into today with one tap.',
    },
    timer: {
      title: 'Timer and time grid',
      text: 'One cell is 10 minutes. When you stop, the running time is added up and rounded down once, so 27 minutes saves 2 cells and 6 minutes saves none.\nThe timer keeps counting while the app is closed.\nNo phone in the study room? Paint the cells afterwards, or enter a start and an end. If you study past midnight, move “Day starts at” in Settings.',
    },
    progress: {
      title: 'Progress',
      text: 'Split each subject into topics and types, or start from a template or a pasted outline.\nAn item with nothing under it is done or not. Every other item shows the mean of those under it, and the ring is the mean of all subjects.\nItems that are out of scope do not count. Starting the next pass clears a topic’s ticks.',
    },
    mistakes: {
      title: 'Mistakes',
      text: 'Log each wrong answer with its reason. The three reasons that you met most in the last 30 days rise to the top. Tap a card or a bar to see its mistakes.\nUnresolved mistakes come back on Today, a limited number each day. Three solves in a row resolve one.',
    },
    exams: {
      title: 'Exams',
      text: 'School fit ranks your schools as Safe, Target or Reach. Tap one for the exams and figures behind its label.\nMocks are drawn as a line, by day, week or month, in percent of the maximum. A period with no mock is a gap, and a dashed line is a school’s admitted mean.\nPast papers are bars for each school and year. A bar is your first attempt, and a ring is a repeat. The paper grid shows which papers are still unseen.\nA paper review saves a score and its mistakes together. You can also paste scores from a spreadsheet.',
    },
    goals: {
      title: 'Goals',
      text: 'Add a school from the list, or your own. Its page holds the guideline link, the exam site, the dates and a checklist.\nOnce you add dates, Goals puts every school on one timeline and names exams that clash. All times are Korea time.\nExport the calendar to have your phone remind you. Always check dates and eligibility in the school’s own guideline.',
    },
    mocks: {
      title: '1. Your mocks',
      text: 'The mean of your last three mocks, scaled to the school’s maximum, against the admitted students of its latest year that has an SD. With subject weights, or when your last mocks were in different subjects, it takes each subject’s last three results instead.\nIts limit: a mock is not the school’s paper. If your mocks are easier, this reads too well.',
    },
    papers: {
      title: '2. The school’s own papers',
      text: 'The mean z of your last three first attempts at that school’s papers, each against its own year’s figures, or the latest if that year has none. Repeats are left out, since you have seen the answers.\nIts limit: papers differ from year to year, and home is not an exam hall.',
    },
    percentile: {
      title: '3. Your percentile',
      text: 'Your last three mock percentiles against the percentile line of a school’s admitted students. It is on the scale of all who sat the mock, so it shows as Δz: within ±0.25 is Near the line. It does not compare with z.\nIts limit: a percentile means something only among one academy’s students. The built-in lines are from one academy’s English mocks, for humanities, 2018 to 2022. Enter your own academy’s line when you have one.',
    },
    disagreement: {
      title: 'When they disagree',
      text: 'The first reading that can be computed gives a school its label. The others stand under it, and the app says when one falls in another band. Take the lower one seriously.\nNo reading is a chance of passing: departments, seats, documents and interviews count too.',
    },
    figures: {
      title: 'Where a school’s figures come from',
      text: 'We found no school that publishes both a mean and a standard deviation, so the app has none and invents none. Enter the figures of admitted students from a source that you trust.\nWith a mean and the score that 70% of the admitted reached, the app can estimate the SD, and marks it as an estimate.',
    },
    privacy: {
      title: 'Who can see them',
      text: 'Only you. There is no account, and your records stay on this device.\nThe app goes online only when you open a link or let a map load.',
    },
    backup: {
      title: 'Backups and a new phone',
      text: 'This device holds the only copy, and removing the app removes it. Export a backup from Settings now and then, keep the file somewhere else, and import it on a new device.\nAfter an edit or a delete, Undo is in the notice at the bottom, and then stays in the header until your next change.',
    },
  },
};
