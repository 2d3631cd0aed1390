export function requestPreview({ app }, { user, scopeId }, kind, content, otherFields = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  Object.entries({ propertyId: scopeId, kind, ...otherFields }).forEach(([name, value]) =>
    form.append(name, value),
  );
  return app.inject({ method: 'POST', url: '/imports/preview', headers: user.headers, payload: form });
}
