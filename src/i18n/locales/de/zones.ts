export const zonesMessages = {
  title: 'Zonen und Türen',
  segment: {
    zones: 'Zonen',
    doors: 'Türen',
    lockingPlan: 'Schliessplan',
    components: 'Bauteile',
  },
  section: {
    access: 'Zutrittszonen',
    fire_compartment: 'Brandabschnitte',
  },
  create: 'Neue Zone',
  edit: 'Zone bearbeiten',
  delete: 'Zone löschen',
  namePlaceholder: 'Zum Beispiel Büros',
  emptyTitle: 'Noch keine Zonen',
  emptyMessage:
    'Geben Sie jeder Zutrittszone und jedem Brandabschnitt eine Farbe und erfassen Sie dann die Türen.',
  emptyReadOnlyMessage: 'Zonen erscheinen hier, sobald die Verwaltung sie erfasst.',
  noDoorsMessage:
    'Erfassen Sie hier eine Tür, oder wählen Sie unter «Türen» bestehende aus und ändern Sie diese gemeinsam.',
  failedCheckCount_one: '{{count}} nicht bestanden',
  failedCheckCount_other: '{{count}} nicht bestanden',
  inUseTitle: '«{{name}}» wird noch verwendet',
  inUse_one:
    '{{count}} Tür gehört noch zu dieser Zone. Ordnen Sie sie zuerst neu zu, dann können Sie die Zone löschen.',
  inUse_other:
    '{{count}} Türen gehören noch zu dieser Zone. Wählen Sie sie aus und ordnen Sie sie neu zu, dann können Sie die Zone löschen.',
  color: {
    hint: 'Wählen Sie unten eine Farbe oder tippen Sie den Code.',
    swatches: 'Farbvorschläge',
    invalid: 'Geben Sie einen Code mit sechs Zeichen ein, etwa #5B9DFF.',
    taken: '«{{name}}» hat bereits diese Farbe.',
    usedBy: '{{colorHex}}, verwendet von {{name}}',
    useUnused: 'Freie Farbe verwenden',
  },
  keyGroups: {
    title: 'Schlüsselgruppen',
    create: 'Neue Schlüsselgruppe',
    edit: 'Schlüsselgruppe bearbeiten',
    delete: 'Schlüsselgruppe löschen',
    namePlaceholder: 'Zum Beispiel Reinigung',
    emptyTitle: 'Noch keine Schlüsselgruppen',
    emptyMessage:
      'Erfassen Sie Gruppen wie Mieter oder Reinigung. Der Schliessplan zeigt dann, welche Türen sie öffnen.',
    emptyReadOnlyMessage: 'Der Schliessplan erscheint, sobald die Verwaltung Schlüsselgruppen erfasst.',
    opensDoors_one: 'Öffnet {{count}} Tür',
    opensDoors_other: 'Öffnet {{count}} Türen',
    doorFilter: {
      accessKeyGroupId: 'Alle mit Zutritt',
      keyGroupId: 'Eigene Türen',
    },
    noDoorsMessage: {
      accessKeyGroupId: 'Türen erscheinen hier, sobald der Schliessplan dieser Gruppe Zutritt gibt.',
      keyGroupId: 'Keine Tür hat diese Gruppe als eigene Schlüsselgruppe.',
    },
    inUse_one: 'Sie ist die Schlüsselgruppe von {{count}} Tür. Ändern Sie das zuerst unter «Eigene Türen».',
    inUse_other:
      'Sie ist die Schlüsselgruppe von {{count}} Türen. Ändern Sie das zuerst unter «Eigene Türen».',
  },
  lockingPlan: {
    edit: 'Zutritt ändern',
    editHint: 'Feld antippen. Es wird sofort gespeichert.',
    keyGroupCount_one: '{{count}} Gruppe',
    keyGroupCount_other: '{{count}} Gruppen',
    opens: '{{keyGroup}} öffnet {{door}}',
    doesNotOpen: '{{keyGroup}} öffnet {{door}} nicht',
    ownKeyGroup: '«{{keyGroup}}» ist die Schlüsselgruppe von {{door}} und hat immer Zutritt.',
  },
};
