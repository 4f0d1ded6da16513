rules_version = '2';

// A request that no rule below allows is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getDocument('users', request.auth.uid);
    }

    function isActive() {
      return request.auth != null && getCaller().active;
    }

    function isOwner(userId) {
      return isActive() && request.auth.uid == userId;
    }

    function hasAnyRole(user, roles) {
      return user.role in roles || user.extraRoles.hasAny(roles);
    }

    function hasMailRole(user) {
      return hasAnyRole(user, ['admin', 'clerk', 'manager', 'processor']);
    }

    function isActiveAtSite(siteId) {
      return isActive() && siteId in getCaller().siteIds;
    }

    function listManagedUnitIds(user) {
      return hasAnyRole(user, ['manager']) ? user.managedUnitIds : [];
    }

    function isDeputyFor(user, principalId) {
      return principalId in user.deputyFor
        && user.deputyFor[principalId].startsAt <= request.time.toMillis()
        && request.time.toMillis() < user.deputyFor[principalId].endsAt;
    }

    // Mirrors isApprover in domain/approvals/Approval.ts, except for its site check.
    function isApprover(user, approverKey, allowsDeputy) {
      return hasMailRole(user) && (
        approverKey == user.id
        || (approverKey == 'admins' && hasAnyRole(user, ['admin']))
        || (allowsDeputy && isDeputyFor(user, approverKey))
      );
    }

    match /sites/{siteId} {
      allow read: if isActive();
    }

    match /units/{unitId} {
      allow read: if isActive();
    }

    match /settings/organisation {
      allow get: if isActive();
    }

    match /users/{userId} {
      // An inactive user reads their own profile, so the app can say why it is locked.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isActive() && hasMailRole(getCaller());
    }

    match /preferences/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && request.resource.data.keys().hasOnly(['language', 'themeMode', 'isDigestEnabled'])
        && request.resource.data.language in ['en', 'fr']
        && request.resource.data.themeMode in ['system', 'light', 'dark']
        && request.resource.data.isDigestEnabled is bool;
    }

    match /jobs/{jobId} {
      allow read: if isOwner(resource.data.createdBy);
    }

    // The next three functions mirror domain/mail/access.ts.
    function listReaderKeys(user) {
      return listManagedUnitIds(user)
        .concat(hasAnyRole(user, ['admin']) ? ['admins'] : [])
        .concat(hasAnyRole(user, ['clerk']) ? ['registry'] : [])
        .concat(hasAnyRole(user, ['manager', 'processor']) ? [user.id] : [])
        .concat(hasAnyRole(user, ['processor']) && user.unitId != null ? ['members:' + user.unitId] : []);
    }

    function listInboxKeys(user) {
      return listManagedUnitIds(user)
        .concat(hasMailRole(user) ? [user.id, 'copy:' + user.id] : [])
        .concat(hasAnyRole(user, ['admin']) ? ['admins'] : [])
        .concat(hasAnyRole(user, ['clerk']) ? ['registry'] : []);
    }

    function listRouterKeys(user) {
      return listManagedUnitIds(user)
        .concat(hasMailRole(user) ? [user.id] : [])
        .concat(hasAnyRole(user, ['admin']) ? ['admins:' + user.id] : []);
    }

    // Restricted content is served only by the readMail function, which logs the view.
    function canReadMailContent(item) {
      return isActiveAtSite(item.siteId)
        && item.confidentiality == 'normal'
        && (
          item.readers.hasAny(listReaderKeys(getCaller()))
          || (item.approverKey != null && isApprover(getCaller(), item.approverKey, true))
        );
    }

    match /mailItems/{mailId} {
      allow get: if canReadMailContent(resource.data);
    }

    match /mailSummaries/{mailId} {
      allow read: if isActiveAtSite(resource.data.siteId)
        && resource.data.readers.hasAny(listReaderKeys(getCaller()));
      allow read: if isActiveAtSite(resource.data.siteId)
        && resource.data.waitingFor.hasAny(listInboxKeys(getCaller()));
      allow read: if isActiveAtSite(resource.data.siteId)
        && resource.data.routedBy.hasAny(listRouterKeys(getCaller()));
    }

    match /routingEvents/{eventId} {
      allow read: if canReadMailContent(getDocument('mailItems', resource.data.mailId));
    }

    match /attachments/{attachmentId} {
      allow read: if resource.data.parentType == 'mail'
        && canReadMailContent(getDocument('mailItems', resource.data.parentId));
    }

    match /approvals/{subjectId} {
      allow read: if isActiveAtSite(resource.data.siteId)
        && isApprover(getCaller(), resource.data.approverKey, false);
      allow read: if isActiveAtSite(resource.data.siteId)
        && resource.data.isRestricted == false
        && isApprover(getCaller(), resource.data.approverKey, true);
    }

    match /correspondents/{correspondentId} {
      allow read: if isActiveAtSite(resource.data.siteId) && hasMailRole(getCaller());
    }

    match /formTemplates/{templateId} {
      allow read: if isActive();
    }

    // The next three functions mirror domain/forms/access.ts.
    function isFormApprover(user, form) {
      return form.siteId in user.siteIds && hasMailRole(user) && (
        user.id in form.approverKeys
        || ('admins' in form.approverKeys && hasAnyRole(user, ['admin']))
        || (form.approverKey != null && isApprover(user, form.approverKey, true))
      );
    }

    function fulfilsForm(user, form) {
      return hasMailRole(user) && (
        (user.unitId != null && form.fulfillingUnitId == user.unitId)
        || form.fulfillingUnitId in listManagedUnitIds(user)
      );
    }

    function canReadForm(form) {
      return isOwner(form.requesterId) || (
        isActive()
        && form.status != 'draft'
        && (isFormApprover(getCaller(), form) || fulfilsForm(getCaller(), form))
      );
    }

    function isOwnDraft(form) {
      return isOwner(form.requesterId) && form.status == 'draft';
    }

    function isShortText(value) {
      return value is string && value.size() <= 128;
    }

    // Mirrors FormDraft in domain/forms/FormRequest.ts. The id is a version 4 uuid, so it can't
    // equal the version 5 id of a mail item, with which it shares the approvals collection.
    function isWellFormedDraft(form, formId) {
      return form.keys().hasOnly([
          'id', 'status', 'templateId', 'templateName', 'kind', 'requesterId', 'unitId',
          'values', 'lines', 'halfDays', 'files', 'updatedAt'
        ])
        && form.id == formId
        && formId.matches('[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[0-9a-f]{4}-[0-9a-f]{12}')
        && isShortText(form.templateId)
        && isShortText(form.templateName)
        && isShortText(form.unitId)
        && form.kind in ['leave', 'purchase', 'mission', 'other']
        && form['values'] is map && form['values'].size() <= 150
        && form.lines is list && form.lines.size() <= 100
        && form.halfDays.keys().hasOnly(['startsAtNoon', 'endsAtNoon'])
        && form.halfDays.startsAtNoon is bool
        && form.halfDays.endsAtNoon is bool
        && form.updatedAt is int;
    }

    // The deleteFormDraft function deletes a draft, together with its files.
    match /formRequests/{formId} {
      // The editor watches a new draft before its first save.
      allow get: if isActive() && (resource == null || canReadForm(resource.data));
      allow list: if isOwner(resource.data.requesterId);
      allow list: if isActive() && fulfilsForm(getCaller(), resource.data);
      allow create: if isOwnDraft(request.resource.data)
        && isWellFormedDraft(request.resource.data, formId)
        && request.resource.data.files == [];
      allow update: if isOwnDraft(resource.data)
        && isOwnDraft(request.resource.data)
        && isWellFormedDraft(request.resource.data, formId)
        && request.resource.data.files == resource.data.files;
    }

    match /attachments/{attachmentId} {
      allow read: if resource.data.parentType == 'form'
        && canReadForm(getDocument('formRequests', resource.data.parentId));
    }

    function hasAnyRoleAtSite(siteId, roles) {
      return isActiveAtSite(siteId) && hasAnyRole(getCaller(), roles);
    }

    // A registered entry keeps only its id, site and reference here.
    match /intakeEntries/{entryId} {
      allow read: if hasAnyRoleAtSite(resource.data.siteId, ['clerk']);
    }

    match /scanBatches/{batchId} {
      allow read: if hasAnyRoleAtSite(resource.data.siteId, ['clerk']);
    }

    // Passwords are in mailSourceStates, which no rule opens.
    match /mailSources/{sourceId} {
      allow read: if hasAnyRoleAtSite(resource.data.siteId, ['admin', 'clerk']);
    }

    match /routingRuleSets/{siteId} {
      allow get: if hasAnyRoleAtSite(siteId, ['admin']);
    }

    match /letterTemplates/{templateId} {
      allow read: if isActive() && hasMailRole(getCaller());
    }
  }
}
