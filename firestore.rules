rules_version = '2';

// A client writes only documents that it owns. Every path without a write rule here is written by
// Cloud Functions alone. Roles mirror domain/permissions.js and sizes mirror the schemas in domain/.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour.
    function isActiveUser() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function isUser(userId) {
      return isActiveUser() && request.auth.uid == userId;
    }

    function getMembershipPath(projectId) {
      return /databases/$(database)/documents/projects/$(projectId)/memberships/$(request.auth.uid);
    }

    function isMember(projectId) {
      return isActiveUser() && exists(getMembershipPath(projectId));
    }

    function hasRole(projectId, roles) {
      return isMember(projectId) && get(getMembershipPath(projectId)).data.role in roles;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerWithin(value, maxMagnitude) {
      return value is int && math.abs(value) <= maxMagnitude;
    }

    match /users/{userId} {
      function isOptionalTime(value) {
        return value == null || value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function isValidProfile(profile) {
        return hasExactFields(profile, ['email', 'displayName', 'bio', 'phone', 'jobTitle',
            'timezone', 'avatarUrl', 'avatarThumbnailUrl', 'focusOn', 'quietStart', 'quietEnd',
            'lastSeenAt', 'createdAt'])
          && isText(profile.displayName, 1, 60)
          && isText(profile.bio, 0, 280)
          && isText(profile.phone, 0, 30)
          && isText(profile.jobTitle, 0, 60)
          && isText(profile.timezone, 1, 64)
          && (profile.avatarUrl == null || isImageDataUrl(profile.avatarUrl, 100000))
          && (profile.avatarThumbnailUrl == null || isImageDataUrl(profile.avatarThumbnailUrl, 8000))
          && profile.focusOn is bool
          && isOptionalTime(profile.quietStart)
          && isOptionalTime(profile.quietEnd);
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email == request.auth.token.get('email', '')
        && request.resource.data.createdAt == request.time
        && request.resource.data.lastSeenAt == request.time;
      allow update: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email == resource.data.email
        && request.resource.data.createdAt == resource.data.createdAt
        && request.resource.data.lastSeenAt in [resource.data.lastSeenAt, request.time];

      match /inbox/{eventId} {
        allow read: if isUser(userId);
      }
    }

    // A remote address would let its author track who views the image.
    function isImageDataUrl(value, maxLength) {
      return isText(value, 24, maxLength) && value[0:24].matches('data:image/(jpeg|png|webp);base64,.*');
    }

    match /pushTokens/{tokenHash} {
      function isValidToken(data) {
        return isUser(data.userId)
          && hasExactFields(data, ['userId', 'token', 'platform', 'apnsEnvironment', 'updatedAt'])
          && isText(data.token, 1, 4096)
          && tokenHash == hashing.sha256(data.token).toHexString().lower()
          && data.platform in ['ios', 'android']
          && data.apnsEnvironment in [null, 'development', 'production']
          && data.updatedAt == request.time;
      }

      allow create: if isValidToken(request.resource.data);
      allow update: if isUser(resource.data.userId) && isValidToken(request.resource.data);
      allow delete: if isUser(resource.data.userId);
    }

    match /{path=**}/memberships/{memberId} {
      allow list: if isUser(resource.data.userId);
    }

    match /invites/{code} {
      allow list: if hasRole(resource.data.projectId, ['manager']);
    }

    match /projects/{projectId} {
      allow get: if isMember(projectId);

      match /{collectionName}/{recordId} {
        allow read: if isMember(projectId)
          && collectionName in ['backlogItems', 'bugs', 'buildRuns', 'changeRequests',
            'checklistItems', 'checklists', 'designItems', 'docBodies', 'docs', 'events',
            'formerMembers', 'images', 'memberships', 'milestones', 'pipelines', 'reportNotes',
            'risks', 'spend', 'sprints', 'summaries'];
      }

      match /images/{imageId} {
        function isValidImage(image) {
          return hasExactFields(image, ['uploaderId', 'dataUrl', 'createdAt'])
            && image.uploaderId == request.auth.uid
            && isImageDataUrl(image.dataUrl, 950000)
            && image.createdAt == request.time;
        }

        allow create: if hasRole(projectId, ['manager', 'engineer'])
          && isValidImage(request.resource.data);
      }

      match /changeRequests/{changeRequestId} {
        function hasValidContent(data) {
          return isText(data.title, 1, 120)
            && isText(data.description, 0, 4000)
            && (data.costMinor == null || isIntegerWithin(data.costMinor, 400000000000))
            && (data.scheduleDays == null || isIntegerWithin(data.scheduleDays, 999))
            && data.updatedAt == request.time;
        }

        function isProposal(data) {
          return hasExactFields(data, ['projectId', 'title', 'description', 'costMinor',
              'scheduleDays', 'proposerId', 'status', 'revision', 'createdAt', 'updatedAt'])
            && data.projectId == projectId
            && data.proposerId == request.auth.uid
            && data.status == 'open'
            && data.revision == 1
            && data.createdAt == request.time;
        }

        function isEdit(data) {
          return changesOnly(['title', 'description', 'costMinor', 'scheduleDays', 'revision', 'updatedAt'])
            && data.revision == resource.data.revision + 1;
        }

        function isWithdrawal(data) {
          return changesOnly(['status', 'updatedAt'])
            && data.status == 'withdrawn';
        }

        allow create: if hasRole(projectId, ['manager', 'engineer'])
          && hasValidContent(request.resource.data)
          && isProposal(request.resource.data);
        allow update: if hasRole(projectId, ['manager', 'engineer'])
          && resource.data.proposerId == request.auth.uid
          && resource.data.status == 'open'
          && hasValidContent(request.resource.data)
          && (isEdit(request.resource.data) || isWithdrawal(request.resource.data));
      }

      match /buildRuns/{runId}/logChunks/{chunkId} {
        allow read: if isMember(projectId);
      }
    }
  }
}
