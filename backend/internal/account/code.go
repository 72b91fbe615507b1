package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"math/big"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/textnorm"
)

const (
	codeLifetime      = 10 * time.Minute
	maxCodeAttempts   = 5
	resendDelay       = 30 * time.Second
	sendWindow        = time.Hour
	maxSendsPerWindow = 5
)

var errInvalidCode = apperror.New(apperror.Invalid, "invalid_code", "code is wrong, expired, used or out of attempts")

// SendCode mails a new sign-in code, which replaces the previous one. The result does not
// depend on whether the address has an account.
func (service *Service) SendCode(ctx context.Context, request api.SignInCodeRequest) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	if err := service.storeCode(ctx, email, string(codeHash)); err != nil {
		return err
	}
	subject, body := composeCodeMail(code, request.Language)
	// A client that disconnects must not cause a refund for a message that was delivered.
	ctx = context.WithoutCancel(ctx)
	if err := service.Mail.Send(ctx, email, subject, body); err != nil {
		slog.ErrorContext(ctx, "sign-in code not sent", "error", errors.Join(err, service.refundCode(ctx, email, string(codeHash))))
		return apperror.New(apperror.Unavailable, "mail_unavailable", "the mail server did not accept the message")
	}
	return nil
}

// storeCode applies the per-address throttle in the same statement, so parallel requests cannot pass it.
func (service *Service) storeCode(ctx context.Context, email, codeHash string) error {
	now := service.Now()
	result := service.DB.WithContext(ctx).Exec(`
		INSERT INTO sign_in_codes AS stored (email, code_hash, attempt_count, sent_at, send_count, window_started_at)
		VALUES (@email, @codeHash, 0, @now, 1, @now)
		ON CONFLICT (email) DO UPDATE SET
			code_hash = @codeHash, attempt_count = 0, sent_at = @now,
			send_count = CASE WHEN stored.window_started_at <= @windowStart THEN 1 ELSE stored.send_count + 1 END,
			window_started_at = CASE WHEN stored.window_started_at <= @windowStart THEN @now ELSE stored.window_started_at END
		WHERE stored.sent_at <= @resendThreshold
			AND (stored.window_started_at <= @windowStart OR stored.send_count < CAST(@maxSends AS bigint))`,
		map[string]any{
			"email":           email,
			"codeHash":        codeHash,
			"now":             now,
			"windowStart":     now.Add(-sendWindow),
			"resendThreshold": now.Add(-service.getResendDelay()),
			"maxSends":        int64(math.Ceil(maxSendsPerWindow * service.Config.RateLimitMultiplier)),
		})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.RateLimited, "code_throttled",
			"an address gets one code per %s and %d per %s", resendDelay, maxSendsPerWindow, sendWindow)
	}
	return result.Error
}

// refundCode invalidates a code that was not sent and removes it from the throttle, so that a mail
// outage locks no address out. A code with an attempt stays counted, which bounds the guesses per hour.
func (service *Service) refundCode(ctx context.Context, email, codeHash string) error {
	return service.DB.WithContext(ctx).Exec(`
		UPDATE sign_in_codes SET attempt_count = ?, send_count = send_count - 1, sent_at = ?
		WHERE email = ? AND code_hash = ? AND attempt_count = 0`,
		maxCodeAttempts, service.Now().Add(-service.getResendDelay()), email, codeHash).Error
}

func (service *Service) getResendDelay() time.Duration {
	return time.Duration(float64(resendDelay) / service.Config.RateLimitMultiplier)
}

func composeCodeMail(code string, language *api.SignInCodeRequestLanguage) (subject, body string) {
	if language != nil && *language == api.SignInCodeRequestLanguageAr {
		return "رمز الدخول إلى زميل",
			"رمز الدخول إلى زميل: " + code + "\n\nالرمز صالح لعشر دقائق. إن لم تطلبه فتجاهل هذه الرسالة.\n"
	}
	return "Your Zameel sign-in code",
		"Your Zameel code is " + code + "\n\nIt works for 10 minutes. If you didn't ask for it, ignore this e-mail.\n"
}

// VerifyCode consumes a sign-in code and starts a session.
func (service *Service) VerifyCode(ctx context.Context, request api.SignInCodeVerification) (api.SignIn, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return api.SignIn{}, err
	}
	// The attempt is counted before the comparison, so parallel guesses share the limit.
	var codeHash string
	err = service.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND attempt_count < ? AND sent_at > ?
		RETURNING code_hash`, email, maxCodeAttempts, service.Now().Add(-codeLifetime)).Take(&codeHash).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.SignIn{}, errInvalidCode
	}
	if err != nil {
		return api.SignIn{}, err
	}
	code := strings.ReplaceAll(textnorm.Fold(request.Code), " ", "")
	if bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)) != nil {
		return api.SignIn{}, errInvalidCode
	}

	return service.signIn(ctx, func(tx *gorm.DB) (string, error) {
		result := tx.Exec("DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?", email, codeHash)
		if result.Error == nil && result.RowsAffected == 0 {
			return "", errInvalidCode
		}
		return email, result.Error
	})
}
