package account_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

const email = "lina@example.edu"

func sendCode(server *testserver.Server, address string) testserver.Response {
	return server.NewGuest().Post("/auth/code", testserver.JSON{"email": address})
}

func verifyCode(server *testserver.Server, address, code string) testserver.Response {
	return server.NewGuest().Post("/auth/verify", testserver.JSON{"email": address, "code": code})
}

func requestCode(server *testserver.Server) string {
	sendCode(server, email).RequireSuccess()
	return server.Mailbox.GetCode(email)
}

func getWrongCode(code string) string {
	return string('0'+(code[0]-'0'+1)%10) + code[1:]
}

func TestFirstSignInCreatesAStudentAccount(t *testing.T) {
	server := testserver.New(t)

	signIn := server.SignIn(email)

	user := testserver.Decode[api.User](server.NewGuest().WithToken(signIn.Token).Get("/me"))
	assert.Equal(t, email, user.Email)
	assert.Equal(t, api.UserRoleStudent, user.Role)
}

func TestAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := testserver.New(t)
	first := server.SignIn(email)

	sendCode(server, " Lina@Example.EDU ").RequireSuccess()
	second := testserver.Decode[api.SignIn](verifyCode(server, "LINA@example.edu ", server.Mailbox.GetCode(email)))

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestCodeIsAcceptedAsPeopleTypeIt(t *testing.T) {
	toArabicDigit := func(digit rune) rune { return digit - '0' + '٠' }
	for name, retype := range map[string]func(string) string{
		"Arabic digits": func(code string) string { return strings.Map(toArabicDigit, code) },
		"inner space":   func(code string) string { return code[:3] + " " + code[3:] },
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)

			verifyCode(server, email, retype(requestCode(server))).RequireSuccess()
		})
	}
}

func TestMalformedAddressIsRejected(t *testing.T) {
	server := testserver.New(t)
	for _, address := range []string{"lina", "lina@edu", "Lina <lina@example.edu>", "a@example.edu\r\nBcc: b@example.edu"} {
		sendCode(server, address).RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestCodeWorksOnce(t *testing.T) {
	server := testserver.New(t)
	code := requestCode(server)
	verifyCode(server, email, code).RequireSuccess()

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.New(t)
	code := requestCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	server := testserver.New(t)
	code := requestCode(server)
	for range 4 {
		verifyCode(server, email, getWrongCode(code)).RequireError(http.StatusBadRequest, "invalid_code")
	}

	verifyCode(server, email, code).RequireSuccess()
}

func TestParallelGuessesShareFiveAttempts(t *testing.T) {
	server := testserver.New(t)
	code := requestCode(server)

	var guesses sync.WaitGroup
	for range 5 {
		guesses.Go(func() { verifyCode(server, email, getWrongCode(code)) })
	}
	guesses.Wait()

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestImmediateResendIsThrottled(t *testing.T) {
	server := testserver.New(t)
	requestCode(server)

	sendCode(server, email).RequireError(http.StatusTooManyRequests, "code_throttled")
}

func TestSixthCodeWaitsForTheNextHour(t *testing.T) {
	server := testserver.New(t)
	for range 5 {
		requestCode(server)
		server.Clock.Advance(time.Minute)
	}
	sendCode(server, email).RequireError(http.StatusTooManyRequests, "code_throttled")

	server.Clock.Advance(time.Hour)

	sendCode(server, email).RequireSuccess()
}

func TestResponseDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	server := testserver.New(t)
	server.SignIn(email)

	known, unknown := sendCode(server, email), sendCode(server, "nobody@example.edu")

	require.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestAddressIgnoresDirectionMarksAndDigitScript(t *testing.T) {
	server := testserver.New(t)

	sendCode(server, "\u200f\u202a٤٤١٠@example.edu\u202c").RequireSuccess()

	verifyCode(server, "4410@example.edu", server.Mailbox.GetCode("4410@example.edu")).RequireSuccess()
}
