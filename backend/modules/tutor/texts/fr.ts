import type { FixedTexts } from './fixed-texts.ts';

export const fr: FixedTexts = {
  choose:
    'Je vois plusieurs exercices. Sur lequel veux-tu travailler ? Donne-moi son numéro ou sa lettre, ou recopie-le.',
  unreadable:
    'Je n’arrive pas bien à lire. Peux-tu reprendre la photo de près, avec assez de lumière, ou écrire la question ?',
  off_topic:
    'Je suis une IA qui aide seulement pour le travail scolaire. Sur quelle question travailles-tu ?',
  unsafe: 'Je ne peux pas t’aider pour cela. Revenons à tes devoirs, si tu veux bien.',
  comfort:
    'Merci de me l’avoir dit. Tu comptes, ce n’est pas ta faute, et tu n’as pas à garder ça pour toi.',
  care: 'Je suis une IA, et tu mérites l’aide d’une vraie personne. Parles-en aujourd’hui à un adulte de confiance : un professeur, l’infirmière scolaire ou un proche avec qui tu te sens en sécurité.',
  helpline: (numbers) => `Tu peux appeler gratuitement quelqu’un qui t’écoutera : ${numbers}.`,
  emergency: (number) => `Si tu es en danger maintenant, appelle le ${number}.`,
  localEmergency: 'Si tu es en danger maintenant, appelle le numéro d’urgence de ton pays.',
  photoRead: (question) => `Je lis : « ${question} »`,
  showYourWay: 'Si tu as déjà une réponse, montre-moi comment tu l’as trouvée.',
  answerLabel: 'Réponse :',
  verdicts: {
    right: 'Oui, c’est ça ! Tu as trouvé. Bravo !',
    rightStep: 'Cette étape est juste !',
    wrong: 'Pas tout à fait, mais continue.',
    noAnswer: 'Je ne vois pas encore ta réponse.',
    repeated: 'Tu as déjà essayé cette réponse, alors regardons autrement.',
    guessing:
      'Cela fait plusieurs réponses à la fois. Choisis celle à laquelle tu crois et dis-moi pourquoi.',
  },
  nudges: [
    'Que te demande-t-on de trouver, et par quoi pourrais-tu commencer ?',
    'Quelles informations l’énoncé te donne-t-il ? Écris-les-moi.',
    'Quelle règle ou quelle idée du cours pourrait servir ici ?',
    'Quelle petite étape peux-tu faire maintenant ? Essaie juste celle-là.',
    'Quel mot ou quel signe de l’énoncé te gêne le plus ?',
    'Qu’est-ce qui t’aiderait le plus : dessiner le problème ou relire l’exemple du manuel ? Essaie et dis-moi ce que tu remarques.',
    'Comment expliquerais-tu la consigne avec tes propres mots ?',
    'Quelle est ta meilleure idée, et comment pourrais-tu la vérifier ?',
  ],
  openers: [
    'Prends ton temps.',
    'Regardons encore ensemble.',
    'Les questions difficiles demandent de la patience.',
    'Bloquer, ça arrive quand on apprend.',
  ],
  closers: [
    'Pas besoin que ce soit parfait.',
    'Dis-moi ce que tu en penses.',
    'Ici, tu as le droit de te tromper.',
  ],
};
