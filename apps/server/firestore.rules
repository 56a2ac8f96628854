rules_version = '2';

// Whatever is not named here is closed to every client. The server writes through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    function session() {
      return get(/databases/$(database)/documents/sessions/$(request.auth.token.sessionId)).data;
    }

    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function company() {
      return get(/databases/$(database)/documents/companies/$(request.auth.token.companyId)).data;
    }

    // A token outlives a lock, so standing and role come from the live documents.
    function live() {
      return request.auth != null
        && session().userId == request.auth.uid
        && session().endedBy == null
        && me().companyId == request.auth.token.companyId
        && me().status == 'active'
        && (me().accessEndsAt == null || request.time < me().accessEndsAt)
        && (!company().networkEnforce || request.time < session().leaseUntil);
    }

    function member() {
      return live() && resource.data.companyId == request.auth.token.companyId;
    }

    function admin() {
      return member() && me().role == 'admin';
    }

    function isMe(userId) {
      return live() && userId == request.auth.uid;
    }

    function granted(rootId, principalId) {
      return principalId != null
        && exists(/databases/$(database)/documents/folderAccess/$(rootId + '_' + principalId));
    }

    function mayView(rootId) {
      return live() && (
        (rootId == me().myBoxId && me().role != 'guest')
        || granted(rootId, request.auth.uid)
        || granted(rootId, me().groupId)
      );
    }

    // Readable after it has ended, so that the app can say why.
    match /sessions/{id} {
      allow get: if request.auth != null && id == request.auth.token.sessionId;
    }

    match /companies/{id} {
      allow get: if live() && id == request.auth.token.companyId;
    }

    match /users/{id} {
      allow get: if isMe(id);
      allow read: if admin();
    }

    match /groups/{id} {
      allow get: if live() && id == me().groupId;
      allow read: if admin();
    }

    match /networkSites/{id} {
      allow read: if admin();
    }

    match /devices/{id} {
      allow read: if isMe(resource.data.userId) || admin();
    }

    match /folderAccess/{id} {
      allow read: if isMe(resource.data.principalId) || (live() && resource.data.principalId == me().groupId) || admin();
    }

    // An admin sees that a shared folder exists, and what is in it only with a grant like anyone else.
    match /folders/{id} {
      allow read: if mayView(resource.data.rootId);
      allow read: if admin() && resource.data.kind == 'shared' && resource.data.parentId == null;
    }

    match /files/{id} {
      allow read: if mayView(resource.data.rootId);
    }

    match /fileVersions/{id} {
      allow read: if mayView(resource.data.rootId);
    }

    match /shareLinks/{id} {
      allow read: if isMe(resource.data.createdBy) || admin();
    }

    match /linkDownloads/{id} {
      allow read: if isMe(resource.data.createdBy) || admin();
    }

    match /pcSessions/{deviceId} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId)
        && deviceId == session().deviceId
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['online', 'lastSeenAt'])
        && request.resource.data.online is bool
        && request.resource.data.lastSeenAt == request.time;
    }

    match /relayRequests/{id} {
      allow read: if isMe(resource.data.userId) && resource.data.deviceId == session().deviceId;
    }

    match /loginEvents/{id} {
      allow read: if (member() && isMe(resource.data.userId)) || admin();
    }

    match /transferEvents/{id} {
      allow read: if admin();
    }

    match /auditEvents/{id} {
      allow read: if admin();
    }
  }
}
