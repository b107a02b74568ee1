rules_version = '2';

// Anything that is not named here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token stays valid for up to an hour after its account is disabled or demoted, so
    // every check also reads the profile.
    function isMember() {
      return request.auth != null && getProfile().get('deletionRequestedAt', null) == null;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isMember();
    }

    function isUnbannedMember() {
      return isMember() && getProfile().get('bannedAt', null) == null;
    }

    function isEditor() {
      return request.auth != null
        && request.auth.token.get('editor', false) == true
        && isUnbannedMember()
        && getProfile().role == 'editor';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,200}');
    }

    // trim() leaves Unicode spaces such as U+00A0.
    function isTrimmedText(value, maxLength) {
      return value is string
        && value.size() <= maxLength
        && value.matches('(?s)[^\\s\\p{Z}](.*[^\\s\\p{Z}])?');
    }

    // The same commit must name the message in rateLimits, so a commit holds only one message.
    function isValidNewMessage(messagePath, parentField, maxTextLength) {
      let message = request.resource.data;
      let rateLimit = getAfter(/databases/$(database)/documents/rateLimits/$(request.auth.uid)).data;
      return message.keys().hasOnly([parentField, 'userId', 'text', 'flagged', 'hidden', 'createdAt'])
        && isId(message[parentField])
        && message.userId == request.auth.uid
        && isTrimmedText(message.text, maxTextLength)
        && message.flagged == false
        && message.hidden == false
        && message.createdAt == request.time
        && rateLimit.messagePath == messagePath
        && rateLimit.postedAt == request.time;
    }

    match /{collection}/{documentId} {
      allow read: if collection in [
        'channels', 'dailyEntries', 'episodes', 'forums', 'hymnIndexes', 'hymnListEntries',
        'hymnSearchEntries', 'hymns', 'movies', 'newsHeadlines', 'newsItems', 'recordings',
        'scheduleSlots', 'seasons', 'series', 'sermonFilterEntries', 'sermonSearchEntries',
        'sermons', 'speakers', 'stationSchedules', 'stations', 'topics'
      ];
      allow read: if collection in [
        'contactMessages', 'editorSearchEntries', 'feeds', 'lectionaryStatus', 'streamChecks'
      ] && isEditor();
    }

    match /publicProfiles/{userId} {
      allow get: if true;
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isEditor();
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['lang', 'country'])
        && request.resource.data.lang in ['ar', 'en']
        && request.resource.data.country.matches('[A-Z]{2}');

      match /hymnProgress/{hymnId} {
        function isValidProgress(progress) {
          return progress.keys().hasOnly([
              'userId', 'hymnId', 'seasonId', 'memorised', 'reviewCount', 'updatedAt', 'syncedAt'
            ])
            && progress.userId == userId
            && progress.hymnId == hymnId
            && isId(progress.seasonId)
            && progress.memorised is bool
            && progress.reviewCount is int
            && progress.reviewCount >= 0
            && progress.updatedAt is timestamp
            && progress.updatedAt <= request.time + duration.value(1, 'd')
            && progress.syncedAt == request.time;
        }

        allow read: if isOwner(userId);
        allow create: if isOwner(userId) && isValidProgress(request.resource.data);
        allow update: if isOwner(userId)
          && isValidProgress(request.resource.data)
          && request.resource.data.updatedAt >= resource.data.updatedAt;
      }

      match /pushTokens/{token} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && request.resource.data.keys().hasOnly(['updatedAt'])
          && request.resource.data.updatedAt == request.time;
      }

      match /blockedUsers/{blockedUserId} {
        allow read, delete: if isOwner(userId);
        // The id is repeated in a field so that account deletion can query for it.
        allow create, update: if isOwner(userId)
          && request.resource.data.keys().hasOnly(['blockedUserId', 'createdAt'])
          && request.resource.data.blockedUserId == blockedUserId
          && request.resource.data.createdAt == request.time
          && blockedUserId != userId
          && exists(/databases/$(database)/documents/users/$(blockedUserId));
      }
    }

    match /reports/{reportId} {
      allow read: if isOwner(resource.data.userId) || isEditor();
    }

    match /threads/{threadId} {
      // The opening post has the thread's id. It is in the same commit and carries the rate limit.
      function isValidNewThread(thread) {
        let openingPostPath = /databases/$(database)/documents/posts/$(threadId);
        return thread.keys().hasOnly([
            'forumId', 'userId', 'title', 'hidden', 'replyCount', 'createdAt', 'lastActivityAt'
          ])
          && isId(thread.forumId)
          && thread.userId == request.auth.uid
          && isTrimmedText(thread.title, 120)
          && thread.hidden == false
          && thread.replyCount == 0
          && thread.createdAt == request.time
          && thread.lastActivityAt == request.time
          && exists(/databases/$(database)/documents/forums/$(thread.forumId))
          && !exists(openingPostPath)
          && getAfter(openingPostPath).data.threadId == threadId;
      }

      allow get: if resource == null;
      allow read: if resource.data.hidden == false || isEditor();
      allow create: if isUnbannedMember() && isValidNewThread(request.resource.data);
    }

    match /posts/{postId} {
      function getThreadPath(threadId) {
        return /databases/$(database)/documents/threads/$(threadId);
      }

      allow read: if resource.data.hidden == false
        && get(getThreadPath(resource.data.threadId)).data.hidden == false;
      allow read: if isEditor();
      // A post with the id of an existing thread would replace its deleted opening post.
      allow create: if isUnbannedMember()
        && isValidNewMessage('posts/' + postId, 'threadId', 2000)
        && getAfter(getThreadPath(request.resource.data.threadId)).data.hidden == false
        && !exists(getThreadPath(postId));
    }

    match /comments/{commentId} {
      function isPublishedReport(reportId) {
        return get(/databases/$(database)/documents/newsItems/$(reportId)).data.source == 'report';
      }

      allow read: if resource.data.hidden == false && isPublishedReport(resource.data.reportId);
      allow read: if resource.data.flagged == true && isEditor();
      allow create: if isUnbannedMember()
        && isValidNewMessage('comments/' + commentId, 'reportId', 1000)
        && isPublishedReport(request.resource.data.reportId);
    }

    match /{collection}/{messageId} {
      function isMessage() {
        return collection in ['posts', 'comments'];
      }

      // A sender reads the id first, to learn whether an earlier attempt arrived.
      allow get: if isMessage() && resource == null;
      allow delete: if isMessage() && isOwner(resource.data.userId);

      match /private/moderation {
        allow get: if isMessage() && isEditor();
      }
    }

    // Deleting this document would reset the limit, so no client may.
    match /rateLimits/{userId} {
      allow create, update: if isOwner(userId)
        && isUnbannedMember()
        && request.resource.data.keys().hasOnly(['messagePath', 'postedAt'])
        && request.resource.data.messagePath.matches('(posts|comments)/[A-Za-z0-9-]{1,64}')
        && request.resource.data.postedAt == request.time
        && (resource == null || request.time >= resource.data.postedAt + duration.value(5, 's'));
    }
  }
}
