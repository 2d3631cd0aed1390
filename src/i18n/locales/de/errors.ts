export const errorsMessages = {
  unreachable: 'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  invalid_response:
    'Dieses Netz lässt Emberproof nicht durch. Vielleicht müssen Sie sich zuerst im WLAN anmelden.',
  cancelled: 'Der Vorgang wurde abgebrochen.',
  unexpected:
    'Auf diesem Telefon ist ein Fehler aufgetreten. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  unreadable_image:
    'Dieses Bild lässt sich nicht lesen. Wählen Sie ein JPEG oder PNG, oder machen Sie ein neues Foto.',
  invalid_request:
    'Der Server hat die Anfrage nicht verstanden. Aktualisieren Sie die App und versuchen Sie es erneut.',
  unauthenticated: 'Bitte melden Sie sich erneut an.',
  invalid_code: 'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  invalid_refresh_token: 'Ihre Sitzung ist abgelaufen. Bitte melden Sie sich erneut an.',
  invalid_passkey: 'Dieser Passkey wurde nicht akzeptiert. Verwenden Sie stattdessen einen Code.',
  not_a_member: 'Sie haben keinen Zugriff mehr auf diese Liegenschaft.',
  forbidden: 'Ihre Rolle erlaubt das nicht. Die Verwaltung kann Ihre Rolle ändern.',
  not_found: 'Das gibt es auf dem Server nicht mehr.',
  version_conflict: 'Jemand hat das gleichzeitig geändert. Versuchen Sie es erneut.',
  call_full: 'Dieser Anruf ist voll. Es können bis zu 8 Personen teilnehmen.',
  record_deleted: 'Jemand hat diesen Eintrag inzwischen gelöscht.',
  parent_deleted: 'Der zugehörige Eintrag wurde gelöscht.',
  cursor_purged: 'Dieses Telefon war lange offline und lädt alles neu.',
  epoch_changed: 'Der Server wurde wiederhergestellt. Dieses Telefon sendet seine Änderungen erneut.',
  request_too_large: 'Das ist zu gross für den Server.',
  file_too_large: 'Diese Datei ist grösser als 25 MB.',
  import_too_large:
    'Diese Tabelle ist zu gross. Die Grenze liegt bei 10 MB, entpackt bei 60 MB. Teilen Sie sie in mehrere Dateien auf.',
  import_too_many_rows: 'Diese Tabelle hat mehr als 10 000 Zeilen. Teilen Sie sie in mehrere Dateien auf.',
  unsupported_file_type: 'Diese Datei ist weder ein PDF noch ein Bild.',
  import_unreadable: 'Diese Datei lässt sich nicht lesen. Speichern Sie sie als XLSX oder CSV.',
  import_empty: 'Diese Tabelle enthält keine Zeilen zum Importieren.',
  invalid_payload: 'Der Server hat einen der Werte nicht akzeptiert.',
  invalid_reference: 'Ein verknüpfter Eintrag ist nicht mehr verfügbar.',
  already_member: 'Diese Person ist bereits Mitglied oder eingeladen.',
  last_owner:
    'Eine Liegenschaft braucht einen Eigentümer. Ernennen Sie zuerst ein anderes Mitglied, oder löschen Sie die Liegenschaft.',
  too_many_photos: 'Dieser Eintrag kann keine weiteren Fotos aufnehmen.',
  expiry_before_issue: 'Das Ablaufdatum darf nicht vor dem Ausstellungsdatum liegen.',
  zone_color_taken: 'Eine andere Zone hat bereits diese Farbe.',
  zone_in_use: 'Diese Zone wird noch von Türen verwendet. Ordnen Sie diese zuerst neu zu.',
  key_group_in_use: 'Diese Schlüsselgruppe wird noch von Türen verwendet. Ändern Sie diese zuerst.',
  invalid_compartment_pair: 'Wählen Sie zwei verschiedene Brandabschnitte oder keinen.',
  too_many_attempts: 'Zu viele Versuche. Warten Sie etwas und versuchen Sie es erneut.',
  rate_limited: 'Der Server ist ausgelastet. Versuchen Sie es in einer Minute erneut.',
  internal_error: 'Der Server hat ein Problem. Versuchen Sie es später erneut.',
  database_unavailable: 'Der Server ist vorübergehend nicht verfügbar. Versuchen Sie es gleich erneut.',
  mail_unavailable: 'Die E-Mail konnte nicht gesendet werden. Versuchen Sie es später erneut.',
  storage_full: 'Der Server hat keinen Platz für Dateien. Ihre bleiben so lange auf diesem Telefon.',
  passkey_failed:
    'Dieses Telefon konnte keinen Passkey verwenden. Sie können sich immer mit einem Code anmelden.',
  import_too_many_columns: 'Diese Tabelle hat mehr als 300 Spalten. Teilen Sie sie in mehrere Dateien auf.',
  import_unclosed_quote:
    'Ein Anführungszeichen in dieser Datei ist nicht geschlossen, deshalb lassen sich die Zeilen nicht trennen. Korrigieren Sie es oder speichern Sie die Datei als XLSX.',
  report_too_large:
    'Ein Bericht fasst bis zu 2000 Massnahmen. Filtern Sie die Liste, zum Beispiel nach Geschoss, und versuchen Sie es erneut.',
};
