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
      return isActiveUser()
        && request.auth.uid == userId;
    }

    function getMembershipPath(projectId) {
      return /databases/$(database)/documents/projects/$(projectId)/memberships/$(request.auth.uid);
    }

    function isMember(projectId) {
      return isActiveUser()
        && exists(getMembershipPath(projectId));
    }

    function hasRole(projectId, roles) {
      return isMember(projectId)
        && get(getMembershipPath(projectId)).data.role in roles;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string
        && value.size() >= minLength
        && value.size() <= maxLength;
    }

    function isIntegerWithin(value, maxMagnitude) {
      return value is int
        && math.abs(value) <= maxMagnitude;
    }

    // A conversation's id is `userId~userId` or `projectId~type~key`: see domain/conversations.js.
    function canReadConversation(conversationId) {
      let idParts = conversationId.split('~');
      return idParts.size() == 2 ? isParticipant(idParts) : isMember(idParts[0]);
    }

    function isParticipant(participantIds) {
      return isActiveUser()
        && request.auth.uid in participantIds;
    }

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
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

      match /unreadCounts/{streamId} {
        allow read: if isUser(userId);
      }

      match /readMarks/{streamId} {
        function getLastReadAt(mark) {
          return mark.get('lastReadAt', timestamp.value(0));
        }

        function isValidMark(mark) {
          return mark.keys().hasOnly(['projectId', 'conversationId', 'lastReadAt', 'isMuted', 'updatedAt'])
            && canReadConversation(mark.conversationId)
            && mark.projectId == getConversation(mark.conversationId).projectId
            && getLastReadAt(mark) <= request.time
            && mark.get('isMuted', false) is bool
            && mark.updatedAt == request.time;
        }

        allow read: if isUser(userId);
        allow create: if isUser(userId)
          && isValidMark(request.resource.data);
        allow update: if isUser(userId)
          && isValidMark(request.resource.data)
          && getLastReadAt(request.resource.data) >= getLastReadAt(resource.data);
      }
    }

    // A remote address would let its author track who views the image.
    function isImageDataUrl(value, maxLength) {
      return isText(value, 24, maxLength)
        && value[0:24].matches('data:image/(jpeg|png|webp);base64,.*');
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
      allow update: if isUser(resource.data.userId)
        && isValidToken(request.resource.data);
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
            'checklistItems', 'checklists', 'designItems', 'directories', 'docListings', 'docs',
            'events', 'images', 'memberships', 'milestones', 'pipelines', 'reportNotes',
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
            && changeRequestId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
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

    match /conversations/{conversationId} {
      function getMessage(messageId) {
        return get(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId)).data;
      }

      function hasPostingRole(conversation) {
        return conversation.kind == 'direct'
          || conversation.parentType == 'change_request'
          || hasRole(conversation.projectId, conversation.kind == 'announcement' ? ['manager'] : ['manager', 'engineer']);
      }

      function canReact() {
        return canReadConversation(conversationId)
          && !getConversation(conversationId).isArchived;
      }

      function canPost() {
        return canReact()
          && hasPostingRole(getConversation(conversationId));
      }

      allow get: if canReadConversation(conversationId);
      allow list: if isParticipant(resource.data.participantIds);
      allow list: if isMember(resource.data.projectId);

      match /messages/{messageId} {
        function isId(value) {
          return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
        }

        // Each mentioned id is part of the body, so the ids together are never longer than it.
        function hasValidBody(message) {
          return isText(message.body, 1, 4000)
            && message.mentions.join(',').size() <= message.body.size();
        }

        function isNewMessage(message) {
          return hasExactFields(message, ['conversationId', 'authorId', 'body', 'mentions',
              'replyToId', 'changeRequestId', 'isDeleted', 'createdAt'])
            && isId(messageId)
            && message.conversationId == conversationId
            && message.authorId == request.auth.uid
            && hasValidBody(message)
            && (message.replyToId == null || getMessage(message.replyToId).replyToId == null)
            && (message.changeRequestId == null || isId(message.changeRequestId))
            && message.isDeleted == false
            && message.createdAt == request.time;
        }

        function isMessageEdit(message) {
          return changesOnly(['body', 'mentions', 'editedAt'])
            && hasValidBody(message)
            && canPost();
        }

        function isMessageDeletion(message) {
          return changesOnly(['body', 'mentions', 'changeRequestId', 'isDeleted', 'editedAt'])
            && message.isDeleted == true
            && message.body == ''
            && message.mentions == []
            && message.changeRequestId == null;
        }

        allow read: if canReadConversation(conversationId);
        allow create: if canPost()
          && isNewMessage(request.resource.data);
        allow update: if canReadConversation(conversationId)
          && resource.data.authorId == request.auth.uid
          && !resource.data.isDeleted
          && request.resource.data.editedAt == request.time
          && (isMessageEdit(request.resource.data) || isMessageDeletion(request.resource.data));
      }

      match /reactions/{reactionId} {
        function isValidReaction(reaction) {
          return hasExactFields(reaction, ['messageId', 'replyToId', 'messageTime', 'userId', 'emoji'])
            && reaction.userId == request.auth.uid
            && reactionId == [reaction.messageId, reaction.userId, reaction.emoji].join('~')
            && reaction.emoji in ['👍', '❤️', '🎉', '👀', '✅', '😂', '🙏', '🚀', '🔥', '🤔', '😢', '👎']
            && reaction.replyToId == getMessage(reaction.messageId).replyToId
            && reaction.messageTime == getMessage(reaction.messageId).createdAt.toMillis();
        }

        allow read: if canReadConversation(conversationId);
        allow create: if canReact()
          && isValidReaction(request.resource.data);
        allow delete: if canReact()
          && resource.data.userId == request.auth.uid;
      }
    }
  }
}
