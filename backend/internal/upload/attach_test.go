package upload_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/upload"
)

const draftLifetime = 7 * 24 * time.Hour

func TestAttachRejectsAnythingButOwnUnusedUploads(t *testing.T) {
	f := newFixture(t)
	ownURL, usedURL := f.owner.UploadImage(), f.owner.UploadImage()
	require.NoError(t, f.attachURLs(uuid.NewString(), usedURL))

	for name, urls := range map[string][]string{
		"of another account": {f.NewStudent(f.CreateUniversity()).UploadImage()},
		"of another item":    {usedURL},
		"repeated":           {ownURL, ownURL},
		"missing":            {"/uploads/" + uuid.NewString()},
		"on another host":    {"https://example.org" + ownURL},
		"without the path":   {ownURL[len("/uploads/"):]},
	} {
		assert.ErrorContains(t, f.attachURLs(uuid.NewString(), urls...), "invalid_upload", name)
	}
}

func TestReplacingImagesDeletesOnlyTheOmittedOnes(t *testing.T) {
	f := newFixture(t)
	itemID, keptURL, omittedURL := uuid.NewString(), f.owner.UploadImage(), f.owner.UploadImage()
	require.NoError(t, f.attachURLs(itemID, keptURL, omittedURL))

	require.NoError(t, f.attachURLs(itemID, keptURL))
	f.uploads.DeleteDetached(t.Context(), itemID)

	assert.Equal(t, http.StatusOK, f.owner.Get(keptURL).Status)
	assert.Equal(t, http.StatusNotFound, f.owner.Get(omittedURL).Status)
}

func TestSweepKeepsTheImagesOfARecentDraft(t *testing.T) {
	f := newFixture(t)
	f.owner.UploadImage()
	f.Clock.Advance(draftLifetime - time.Second)

	f.RunTask(upload.SweepTaskName)

	assert.Len(t, f.ListUploadFiles(), 2)
}

func TestSweepDeletesOnlyUnattachedUploads(t *testing.T) {
	f := newFixture(t)
	attachedURL, unattachedURL := f.owner.UploadImage(), f.owner.UploadImage()
	require.NoError(t, f.attachURLs(uuid.NewString(), attachedURL))
	f.Clock.Advance(draftLifetime)

	f.RunTask(upload.SweepTaskName)

	assert.Equal(t, http.StatusOK, f.NewGuest().Get(attachedURL).Status)
	assert.Equal(t, http.StatusNotFound, f.NewGuest().Get(unattachedURL).Status)
}

func TestSweepFinishesAnInterruptedDeletion(t *testing.T) {
	f := newFixture(t)
	itemID := uuid.NewString()
	require.NoError(t, f.attachURLs(itemID, f.owner.UploadImage()))
	require.NoError(t, f.uploads.Detach(f.DB, itemID))

	f.RunTask(upload.SweepTaskName)

	assert.Empty(t, f.ListUploadFiles())
}

func TestSweepDeletesTheUploadsOfADeletedAccount(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.attachURLs(uuid.NewString(), f.owner.UploadImage()))
	require.NoError(t, f.DB.Delete(&f.owner.User).Error)

	f.RunTask(upload.SweepTaskName)

	assert.Empty(t, f.ListUploadFiles())
}
