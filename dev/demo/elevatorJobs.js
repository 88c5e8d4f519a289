/** Typical jobs of an elevator company, for demo reports. */
export const ELEVATOR_JOBS = {
  monthlyMaintenance: {
    workType: 'maintenance',
    title: 'Μηνιαία συντήρηση',
    minutes: 50,
    diagnosis: '',
    tasksDone: 'Έλεγχος φρένου, συρματόσχοινων και κλειδαριών. Λίπανση οδηγών και δοκιμή του κουδουνιού κινδύνου.',
    model: 'Ανελκυστήρας έλξης TR-630',
    parts: [],
    photoCaptions: [],
  },
  doorFault: {
    workType: 'breakdown',
    title: 'Η πόρτα του 3ου δεν κλείνει',
    minutes: 95,
    diagnosis: 'Φθαρμένα ράουλα και οξειδωμένη επαφή κλειδαριάς στον 3ο όροφο.',
    tasksDone: 'Αντικατάσταση των ράουλων και της επαφής. Ρύθμιση της πόρτας.',
    model: 'Ανελκυστήρας έλξης TR-630',
    parts: [
      { description: 'Ράουλο πόρτας Ø56', code: 'DR-56', quantity: 4 },
      { description: 'Επαφή κλειδαριάς', code: 'LC-02', quantity: 1 },
    ],
    photoCaptions: [],
  },
  inverterUpgrade: {
    workType: 'upgrade',
    title: 'Νέος πίνακας με inverter',
    minutes: 360,
    diagnosis: 'Απότομες στάσεις και απόκλιση ισοστάθμισης έως 4 cm.',
    tasksDone: 'Τοποθέτηση πίνακα με inverter και εξαερισμού μηχανοστασίου. Ρύθμιση των στάσεων.',
    model: 'Ανελκυστήρας έλξης TR-450',
    parts: [{ description: 'Πίνακας με inverter 7,5 kW', code: 'VF-75', quantity: 1 }],
    photoCaptions: ['Ο εξαερισμός του μηχανοστασίου'],
  },
};
