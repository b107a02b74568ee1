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

    function isEditor() {
      return request.auth != null
        && request.auth.token.get('editor', false) == true
        && isMember()
        && getProfile().role == 'editor';
    }

    match /{collection}/{documentId} {
      allow read: if collection in [
        'channels', 'dailyEntries', 'episodes', 'forums', 'hymnIndexes', 'hymnSearchEntries',
        'hymns', 'movies', 'newsHeadlines', 'newsItems', 'recordings', 'scheduleSlots', 'seasons',
        'series', 'sermonSearchEntries', 'sermons', 'speakers', 'stationSchedules', 'stations',
        'topics', 'sermonFilterEntries'
      ];
      allow read: if collection in [
        'contactMessages', 'editorSearchEntries', 'feeds', 'imports', 'lectionaryStatus',
        'streamChecks'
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
          return progress.keys().hasOnly(['userId', 'hymnId', 'memorised', 'updatedAt', 'reviewCount'])
            && progress.userId == userId
            && progress.hymnId == hymnId
            && progress.memorised is bool
            && progress.reviewCount is int
            && progress.reviewCount >= 0
            && progress.updatedAt <= request.time + duration.value(1, 'd');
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
    }

    match /reports/{reportId} {
      allow read: if isOwner(resource.data.userId) || isEditor();
    }
  }
}
