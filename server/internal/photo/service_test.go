package photo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/objectstore"
)

func newServerWithPhoto(t *testing.T) (server *apitest.Server, owner *apitest.User) {
	server = apitest.NewServer(t, apitest.WithBucket(apitest.NewBucket(t)))
	owner = server.CreateUser()
	owner.UploadValidPhoto().RequireStatus(http.StatusOK)
	return server, owner
}

func getPhoto(viewer, owner *apitest.User) *apitest.Response {
	return viewer.Get("/users/" + owner.ID.String() + "/photo")
}

func TestOwnerReceivesThePhotoAsJPEG(t *testing.T) {
	t.Parallel()
	_, owner := newServerWithPhoto(t)

	require.Equal(t, "image/jpeg", http.DetectContentType(getPhoto(owner, owner).Body))
}

func TestGuildMemberCanSeeThePhoto(t *testing.T) {
	t.Parallel()
	server, owner := newServerWithPhoto(t)
	viewer := server.CreateUser()

	owner.CreateGuild(viewer)

	getPhoto(viewer, owner).RequireStatus(http.StatusOK)
}

func TestUserOfAnotherGuildCannotSeeThePhoto(t *testing.T) {
	t.Parallel()
	server, owner := newServerWithPhoto(t)
	viewer := server.CreateUser()
	owner.CreateGuild()
	viewer.CreateGuild()

	getPhoto(viewer, owner).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFormerGuildMemberCannotSeeThePhoto(t *testing.T) {
	t.Parallel()
	server, owner := newServerWithPhoto(t)
	viewer := server.CreateUser()

	viewer.LeaveGuild(owner.CreateGuild(viewer))

	getPhoto(viewer, owner).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyTheCurrentPhotoStaysInTheStore(t *testing.T) {
	t.Parallel()
	server, owner := newServerWithPhoto(t)
	photoID := apitest.Decode[api.User](owner.UploadValidPhoto()).PhotoID.MustGet()
	server.Clock.Advance(48 * time.Hour)

	require.NoError(t, server.RunJob(objectstore.DeletionJobName))

	require.Equal(t, []string{"photos/" + photoID.String() + ".jpg"}, server.ListObjectKeys())
}

func TestDeletedPhotoIsRemovedFromTheStore(t *testing.T) {
	t.Parallel()
	server, owner := newServerWithPhoto(t)

	require.True(t, apitest.Decode[api.User](owner.Delete("/me/photo")).PhotoID.IsNull())

	server.WaitUntil(func() bool { return len(server.ListObjectKeys()) == 0 })
}

func TestInvalidUploadKeepsTheCurrentPhoto(t *testing.T) {
	t.Parallel()
	_, owner := newServerWithPhoto(t)

	owner.UploadPhoto(make([]byte, 5<<20)).RequireError(http.StatusBadRequest, api.ErrorCodePhotoInvalid)

	getPhoto(owner, owner).RequireStatus(http.StatusOK)
}

func TestUploadAbove5MBIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser().UploadPhoto(make([]byte, 5<<20+1)).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
