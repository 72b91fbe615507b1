package textnorm

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Word is one word of a folded name.
type Word struct {
	// Text includes the Arabic definite article: "alharbi" for both "Al-Harbi" and "Alharbi".
	Text string
	// Stem is Text without the article.
	Stem string
}

const (
	minStemLength = 3
	// A doubled letter after a vowel is an article only before a long stem: "ettayeb", but not "assem".
	minAssimilatedStemLength = 5
)

// assimilatedArticle matches an article whose l became the next consonant, as in "ad-Din" and "ash-Shami".
var assimilatedArticle = regexp.MustCompile(`^[aeu][dnrstz]h?$`)

var (
	articles = newSet("al el ul ال")
	titles   = newSet(`dr doctor prof professor assoc asst eng engr mr mrs ms miss phd ustadh
		د ا م دكتور دكتوره الدكتور الدكتوره استاذ استاذه الاستاذ الاستاذه بروفيسور البروفيسور بروفسور مهندس مهندسه`)
	particles = newSet("al el ul bin ben ibn bint of the and for in at to de la ال بن ابن بنت في و")
	// A compound name is written as one word or as two: "Abdul Rahman", "Nur al-Din".
	compoundHeads = newSet("abd abdul abdel abdal abdol abdil abdur abder abdus abdu abu abou abo bou ben bin عبد ابو بو بن")
	compoundTails = newSet("din deen dine dien uddin eddin eddine allah ullah دين الله")
)

func newSet(members string) map[string]bool {
	set := map[string]bool{}
	for member := range strings.FieldsSeq(members) {
		set[member] = true
	}
	return set
}

// IsTitle reports whether the word is a form of address, such as "dr".
func (word Word) IsTitle() bool {
	return titles[word.Text]
}

// IsOptional reports whether people omit the word from a name: a title, or a particle such as "bin" or "of".
func (word Word) IsOptional() bool {
	return titles[word.Text] || particles[word.Text]
}

// IsCompound reports whether two adjacent words are also written as one.
func IsCompound(left, right Word) bool {
	return compoundHeads[left.Stem] || compoundTails[right.Stem] || compoundTails[right.Text]
}

// SplitWords splits the result of Fold at spaces and between letters and digits. It attaches an
// article to the word that follows it.
func SplitWords(folded string) []Word {
	tokens := splitTokens(folded)
	words := make([]Word, 0, len(tokens))
	for index := 0; index < len(tokens); index++ {
		token := tokens[index]
		if index+1 < len(tokens) && isArticleOf(token, tokens[index+1]) {
			index++
			words = append(words, Word{Text: token + tokens[index], Stem: tokens[index]})
		} else {
			words = append(words, Word{Text: token, Stem: removeArticle(token)})
		}
	}
	return words
}

func splitTokens(folded string) []string {
	tokens := make([]string, 0, 4)
	for field := range strings.FieldsSeq(folded) {
		start, wasDigit := 0, false
		for offset, character := range field {
			isDigit := unicode.IsDigit(character)
			if offset > 0 && isDigit != wasDigit {
				tokens = append(tokens, field[start:offset])
				start = offset
			}
			wasDigit = isDigit
		}
		tokens = append(tokens, field[start:])
	}
	return tokens
}

func isArticleOf(token, nextToken string) bool {
	if IsNumber(nextToken) {
		return false
	}
	isAssimilated := len(token) <= len("ash") && assimilatedArticle.MatchString(token) && strings.HasPrefix(nextToken, token[1:])
	return articles[token] || isAssimilated
}

func removeArticle(token string) string {
	for _, article := range []string{"al", "el", "ال"} {
		if stem, hasArticle := strings.CutPrefix(token, article); hasArticle && utf8.RuneCountInString(stem) >= minStemLength {
			return stem
		}
	}
	if len(token) >= 2+minAssimilatedStemLength && token[1] == token[2] && assimilatedArticle.MatchString(token[:2]) {
		return token[2:]
	}
	return token
}

// IsNumber reports whether a word from SplitWords consists of digits.
func IsNumber(word string) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(word)
	return unicode.IsDigit(firstCharacter)
}
